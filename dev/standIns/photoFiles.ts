import type { PhotoFiles } from '../../src/device/types';

/** Remembers each file's source URI in memory. */
export class FakePhotoFiles implements PhotoFiles {
  readonly urisByFileName = new Map<string, string>();

  async save(sourceUri: string, fileName: string): Promise<void> {
    this.urisByFileName.set(fileName, sourceUri);
  }

  async getUri(fileName: string): Promise<string | null> {
    return this.urisByFileName.get(fileName) ?? null;
  }

  async appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void> {
    form.append(fieldName, fileName);
  }

  async remove(fileName: string): Promise<void> {
    this.urisByFileName.delete(fileName);
  }

  async removeAll(): Promise<void> {
    this.urisByFileName.clear();
  }
}

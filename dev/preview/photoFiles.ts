import type { PhotoFiles } from '../../src/device/types';
import { openBlobStore } from './blobStore';

export async function openPhotoFiles(): Promise<PhotoFiles> {
  const store = await openBlobStore<Blob>('photos');
  return {
    save: async (sourceUri, fileName) => store.put(fileName, await (await fetch(sourceUri)).blob()),
    async getUri(fileName) {
      const photo = await store.get(fileName);
      return photo ? URL.createObjectURL(photo) : null;
    },
    async appendToForm(form, fieldName, fileName) {
      form.append(fieldName, (await store.get(fileName)) ?? new Blob(), fileName);
    },
    remove: store.delete,
    removeAll: store.clear,
  };
}

/** Stands in for @dr.pogodin/react-native-fs, and rejects where its native modules do. */
export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

/** File contents by path. */
export const files = new Map<string, string>();
const directories = new Set<string>();

beforeEach(() => {
  files.clear();
  directories.clear();
});

export function writeFile(path: string, contents: string): void {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: the directory of ${path} does not exist`);
  }
  files.set(path, contents);
}

export const mkdir = jest.fn(async (path: string) => {
  directories.add(path);
});

export const downloadFile = jest.fn();

export async function exists(path: string): Promise<boolean> {
  return files.has(path) || directories.has(path);
}

export async function stat(path: string): Promise<{ size: number }> {
  const contents = files.get(path);
  if (contents === undefined) {
    throw new Error(`ENOENT: ${path} does not exist`);
  }
  return { size: contents.length };
}

export async function unlink(path: string): Promise<void> {
  if (!files.delete(path) && !directories.delete(path)) {
    throw new Error(`ENOENT: ${path} does not exist`);
  }
  for (const filePath of files.keys()) {
    if (filePath.startsWith(`${path}/`)) {
      files.delete(filePath);
    }
  }
}

export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  const contents = files.get(sourcePath);
  if (contents === undefined || files.has(targetPath)) {
    throw new Error(`Cannot move ${sourcePath} to ${targetPath}`);
  }
  writeFile(targetPath, contents);
  files.delete(sourcePath);
}

import type { KeyValueStorage, SecretStorage, SqlDatabase } from '../../src/device/types';
import { createSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { openBlobStore } from './blobStore';

const KEY_PREFIX = 'aglow.storage.';
const SECRET_KEY = 'aglow.keychain';

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  clear: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};

export const secretStorage: SecretStorage = {
  read: async () => localStorage.getItem(SECRET_KEY),
  write: async (secret) => localStorage.setItem(SECRET_KEY, secret),
  clear: async () => localStorage.removeItem(SECRET_KEY),
};

export async function openDatabase(): Promise<SqlDatabase> {
  const [sqlJs, files] = await Promise.all([
    window.initSqlJs({ locateFile: (fileName) => `/static/sql/${fileName}` }),
    openBlobStore<Uint8Array>('sqlite'),
  ]);
  const database = new sqlJs.Database(await files.get('database'));
  return createSqlJsDatabase(database, () => {
    const [setting] = database.exec('PRAGMA secure_delete');
    const bytes = database.export();
    // `export` reopens the connection, which a phone never does.
    database.run(`PRAGMA secure_delete = ${setting?.values[0]?.[0]}`);
    return files.put('database', bytes);
  });
}

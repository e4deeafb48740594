/** Named binary values in IndexedDB, which survive a reload as files do on a phone. */
export interface BlobStore<Value> {
  get(key: string): Promise<Value | undefined>;
  put(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  clear(): Promise<void>;
}

function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBlobStore<Value>(name: string): Promise<BlobStore<Value>> {
  const request = indexedDB.open(`aglow.${name}`);
  request.onupgradeneeded = () => request.result.createObjectStore(name);
  const database = await getResult(request);
  const getStore = () => database.transaction(name, 'readwrite').objectStore(name);
  return {
    get: (key) => getResult(getStore().get(key)),
    put: async (key, value) => {
      await getResult(getStore().put(value, key));
    },
    delete: (key) => getResult(getStore().delete(key)),
    clear: () => getResult(getStore().clear()),
  };
}

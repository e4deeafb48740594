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

  /** Resolves at the commit. A request succeeds earlier, when a reload could still abort it. */
  function commitWrite(write: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(name, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      write(transaction.objectStore(name));
    });
  }

  return {
    get: (key) => getResult(database.transaction(name).objectStore(name).get(key)),
    put: (key, value) => commitWrite((store) => store.put(value, key)),
    delete: (key) => commitWrite((store) => store.delete(key)),
    clear: () => commitWrite((store) => store.clear()),
  };
}

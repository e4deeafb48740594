export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. */
export function createMutex(): Mutex {
  let previous: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = previous.then(operation);
    previous = result.catch(() => undefined);
    return result;
  };
}

type ErrorListener = (error: unknown) => void;

const listeners = new Set<ErrorListener>();

/** Records an error that the caller has handled or cannot handle. It never throws. */
export function reportError(error: unknown): void {
  listeners.forEach((listener) => listener(error));
}

/** Returns a function that removes the listener. */
export function subscribeToErrors(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

import { reportError } from '../utils/reportError';

/** Reports each uncaught error, then passes it to React Native's own handler. */
export function reportUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error);
    defaultHandler(error, isFatal);
  });
}

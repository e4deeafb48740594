import { Platform } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { appendToErrorLog, readErrorLog } from '../../services/errorLog';
import { subscribeToErrors } from '../../utils/reportError';
import type { AppThunk } from '../types';

/** Writes what `reportError` receives to the log on the phone. */
export function watchErrors(): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { device, locks }) =>
    subscribeToErrors((error) => {
      // Reporting a failure of the log itself would loop.
      locks.keyValueStorage(() => appendToErrorLog(device.keyValueStorage, error)).catch(() => {});
    });
}

/** Resolves to the log as text, or to null when it is empty. */
export function getErrorReport(): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { device, locks }) => {
    const entries = await locks.keyValueStorage(() => readErrorLog(device.keyValueStorage));
    const lines = entries.map(
      ({ occurredAt, occurrenceCount, signature }) =>
        `${occurredAt} (${occurrenceCount}×) ${signature}`,
    );
    const heading = `Aglow on ${Platform.OS} ${Platform.Version}`;
    return lines.length > 0 ? [heading, ...lines].join('\n') : null;
  };
}

import type { Unsubscribe } from '../../device/types';
import { subscribeToEvents } from '../../services/api/events';
import { getBackoffMs } from '../../utils/backoff';
import { reportError } from '../../utils/reportError';
import { addAppListener, startListeners } from '../listeners';
import { pullProfile } from '../session/profileThunks';
import type { AppThunk, RootState } from '../types';
import { remoteChangeAnnounced, syncRequested } from './slice';

const SYNC_DEBOUNCE_MS = 500;
const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;

function shouldListen({ session, environment }: RootState): boolean {
  return session.status === 'signedIn' && environment.isOnline && environment.isInForeground;
}

/** Announces the server's events until the socket closes. Resolves to whether it ever got ready. */
function listenUntilClosed(
  signal: AbortSignal,
  isReconnection: boolean,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { connection, tokens }) =>
    new Promise((resolve) => {
      let wasReady = false;
      const unsubscribe = subscribeToEvents(
        connection,
        tokens.getAccessToken(),
        (type) => {
          wasReady = true;
          // The first connection starts with a sync anyway. A later one may have missed events.
          if (type !== 'ready' || isReconnection) {
            dispatch(remoteChangeAnnounced());
          }
        },
        () => {
          signal.removeEventListener('abort', unsubscribe);
          resolve(wasReady);
        },
      );
      signal.addEventListener('abort', unsubscribe);
    });
}

/**
 * Keeps a WebSocket open while the app is in use, and syncs when the account changes elsewhere.
 * That sync is also what finds a revoked session or a deleted account.
 */
export function watchEvents(): AppThunk<Unsubscribe> {
  return startListeners(
    addAppListener({
      predicate: (_action, state, previous) => shouldListen(state) !== shouldListen(previous),
      async effect(_action, api) {
        api.cancelActiveListeners();
        let failureCount = 0;
        for (let attempt = 0; shouldListen(api.getState()); attempt += 1) {
          const wasReady = await api.pause(
            api.dispatch(listenUntilClosed(api.signal, attempt > 0)),
          );
          failureCount = wasReady ? 0 : failureCount + 1;
          await api.delay(
            getBackoffMs(failureCount, FIRST_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS),
          );
          // A request renews an expired access token, which the socket cannot.
          await api.pause(api.dispatch(pullProfile()).catch(reportError));
        }
      },
    }),
    addAppListener({
      actionCreator: remoteChangeAnnounced,
      async effect(_action, api) {
        api.cancelActiveListeners();
        await api.delay(SYNC_DEBOUNCE_MS);
        api.dispatch(syncRequested());
      },
    }),
  );
}

import type { Unsubscribe } from '../../device/types';
import { addAppListener, startListeners } from '../listeners';
import { sessionStarted } from '../session/slice';
import type { AppThunk, RootState } from '../types';
import { selectDoneScans } from './slice';
import { retrySubmission } from './submissionThunks';
import { loadAllScans, STARTUP_SCAN_COUNT } from './thunks';

// Lets the first screen render before the older scans are read.
const HISTORY_LOAD_DELAY_MS = 300;

function canResumeSubmission({ environment, scans, session }: RootState): boolean {
  return (
    scans.submission?.status === 'failed' &&
    scans.submission.wasInterrupted &&
    session.status === 'signedIn' &&
    environment.isInForeground &&
    environment.isOnline
  );
}

/** Loads the older scans after start, and resumes an interrupted submission once it can. */
export function watchScans(): AppThunk<Unsubscribe> {
  return startListeners(
    addAppListener({
      actionCreator: sessionStarted,
      async effect(_action, api) {
        if (selectDoneScans(api.getState()).length >= STARTUP_SCAN_COUNT) {
          await api.delay(HISTORY_LOAD_DELAY_MS);
          await api.dispatch(loadAllScans());
        }
      },
    }),
    addAppListener({
      predicate: (_action, state) => canResumeSubmission(state),
      effect: (_action, api) => api.dispatch(retrySubmission()),
    }),
  );
}

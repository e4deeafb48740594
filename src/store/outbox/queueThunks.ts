import {
  readOutbox,
  writeOutbox,
  type OutboxChanges,
  type OutboxCollection,
} from '../../services/sync/outboxStorage';
import { reportError } from '../../utils/reportError';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { changeQueued, outboxLoaded } from './slice';

export function loadOutbox(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(outboxLoaded(await readOutbox(device.keyValueStorage)));
  };
}

/** Writes the store's outbox to disk. A failure is shown; the changes still sync from memory. */
export function persistOutbox(): AppThunk {
  return async (dispatch, getState, { device, locks }) => {
    const { outbox } = getState();
    try {
      await locks.keyValueStorage(() => writeOutbox(device.keyValueStorage, outbox));
    } catch (error) {
      reportError(error);
      const message = "Couldn't save on this phone. Free up some storage, or stay online.";
      dispatch(toastShown({ message, tone: 'error' }));
    }
  };
}

/** Puts `change` in the store synchronously, replacing any queued under `key`, then on disk. */
export function queueChange<Name extends OutboxCollection>(
  collection: Name,
  key: string,
  change: OutboxChanges[Name],
): AppThunk {
  return (dispatch) => {
    dispatch(changeQueued({ collection, key, change }));
    return dispatch(persistOutbox());
  };
}

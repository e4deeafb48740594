import {
  EMPTY_OUTBOX,
  type Outbox,
  type OutboxChanges,
  type OutboxCollection,
} from '../../services/sync/outboxStorage';
import { sendExerciseLogs } from '../exerciseLogs/thunks';
import { sendPlanChanges } from '../planChanges/thunks';
import { sendTicks } from '../plans/sendTicks';
import { sendProductChanges } from '../products/thunks';
import { sendScheduleChanges } from '../reminders/thunks';
import { sendStyleChanges } from '../styles/thunks';
import type { AppThunk } from '../types';
import { persistOutbox } from './queueThunks';
import { changesConfirmed } from './slice';

const BATCH_SIZE = 100;

/**
 * A sender posts one batch, and writes the server's result to SQLite and to the store. It runs
 * under `locks.planSync`. When it rejects, the batch stays queued.
 */
const SENDERS: { [Name in OutboxCollection]: (changes: OutboxChanges[Name][]) => AppThunk } = {
  scheduleByField: sendScheduleChanges,
  productChangesById: sendProductChanges,
  planChangesByKey: sendPlanChanges,
  ticksByTaskId: sendTicks,
  exerciseLogsById: sendExerciseLogs,
  styleChangesById: sendStyleChanges,
};

function pushCollection<Name extends OutboxCollection>(collection: Name, outbox: Outbox): AppThunk {
  return async (dispatch, getState) => {
    const getChanges = (): Record<string, OutboxChanges[Name]> => getState().outbox[collection];
    const entries = Object.entries<OutboxChanges[Name]>(outbox[collection]);
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
      const batch = entries.slice(start, start + BATCH_SIZE);
      await dispatch(SENDERS[collection](batch.map(([, change]) => change)));
      // A change that was replaced during the request stays queued.
      const keys = batch.filter(([key, sent]) => getChanges()[key] === sent).map(([key]) => key);
      dispatch(changesConfirmed({ collection, keys }));
      await dispatch(persistOutbox());
    }
  };
}

/** Sends the queued changes. Each leaves the outbox only after its result is in SQLite. */
export function pushOutbox(): AppThunk {
  return (dispatch, getState, { locks }) =>
    locks.planSync(async () => {
      // One snapshot: a tick that is queued meanwhile must not overtake the step that it ticks.
      const { outbox } = getState();
      for (const collection of Object.keys(EMPTY_OUTBOX) as OutboxCollection[]) {
        await dispatch(pushCollection(collection, outbox));
      }
    });
}

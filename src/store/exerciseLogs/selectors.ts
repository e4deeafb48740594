import { createSelector } from '@reduxjs/toolkit';

import { getMemberDate } from '../../utils/memberDay';
import { selectTimeZone } from '../environment/slice';
import { selectDayStart, selectMemberDate } from '../plans/clock';
import type { RootState } from '../types';

const selectRecentLogs = (state: RootState) => state.exerciseLogs.recent;

const selectUnconfirmedLogs = createSelector(
  [(state: RootState) => state.outbox.exerciseLogsById, selectRecentLogs],
  (queuedLogs, recentLogs) =>
    Object.values(queuedLogs).filter(({ id }) => !recentLogs.some((log) => log.id === id)),
);

export function selectExerciseSessionCount(state: RootState): number {
  return state.exerciseLogs.totalCount + selectUnconfirmedLogs(state).length;
}

/** A log from version 1.0.0 has no practised time, and adds none. */
export function selectPractisedSeconds(state: RootState): number {
  return selectUnconfirmedLogs(state).reduce(
    (sum, log) => sum + (log.practisedSeconds ?? 0),
    state.exerciseLogs.totalPractisedSeconds,
  );
}

export const selectExerciseIdsDoneToday = createSelector(
  [selectRecentLogs, selectUnconfirmedLogs, selectMemberDate, selectTimeZone, selectDayStart],
  (recentLogs, unconfirmedLogs, today, timeZone, dayStart) =>
    [...recentLogs, ...unconfirmedLogs]
      .filter((log) => getMemberDate(log.completedAt, timeZone, dayStart) === today)
      .map((log) => log.exerciseId),
);

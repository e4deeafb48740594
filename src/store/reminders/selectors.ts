import { createSelector } from '@reduxjs/toolkit';

import type { Schedule } from '../../services/reminders/schedule';
import { DEFAULT_DAY_START } from '../../utils/memberDay';
import type { RootState } from '../types';

/** The member's confirmed times, overlaid with their unsent changes. */
export const selectSchedule = createSelector(
  [(state: RootState) => state.session.user, (state: RootState) => state.outbox.scheduleByField],
  (user, queuedChanges): Schedule =>
    Object.assign(
      {
        dayStart: user?.dayStart ?? DEFAULT_DAY_START,
        morningReminder: user?.morningReminder ?? null,
        nightReminder: user?.nightReminder ?? null,
      },
      ...Object.values(queuedChanges),
    ),
);

export function selectHasReminder(state: RootState): boolean {
  const { morningReminder, nightReminder } = selectSchedule(state);
  return morningReminder !== null || nightReminder !== null;
}

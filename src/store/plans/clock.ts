import type { CalendarDate } from '../../utils/calendar';
import { getHourOfMemberDay, shiftToMemberDate } from '../../utils/memberDay';
import { selectSchedule } from '../reminders/selectors';
import type { RootState } from '../types';

export function selectDayStart(state: RootState): string {
  return selectSchedule(state).dayStart;
}

/** The date of the member's day. It never precedes their plan, even after a flight west. */
export function selectMemberDate(state: RootState): CalendarDate {
  const { today, clockTime } = state.environment;
  const date = shiftToMemberDate(today, clockTime, selectDayStart(state));
  const startDate = state.plans.current?.startDate ?? date;
  return date < startDate ? startDate : date;
}

/** The whole hours since the member's day started. */
export function selectHourOfMemberDay(state: RootState): number {
  return getHourOfMemberDay(state.environment.clockTime, selectDayStart(state));
}

export function selectUtcOffset(state: RootState): number {
  return state.environment.utcOffset;
}

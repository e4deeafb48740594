import { createSelector } from '@reduxjs/toolkit';

import { addCalendarDays } from '../../utils/calendar';
import { PLAN_DAY_COUNT } from '../../utils/planProgress';
import { getStinging, listPatchTestQuestions, MISSED_DAY_COUNT } from '../../utils/planPrompts';
import { selectMemberDate } from '../plans/clock';
import {
  selectDayNumber,
  selectDayTotal,
  selectIsDoneLookup,
  selectPlan,
} from '../plans/selectors';
import type { RootState } from '../types';

/** The plan while its remaining days can still change. */
export function selectRunningPlan(state: RootState): ReturnType<typeof selectPlan> {
  return selectDayNumber(state) <= PLAN_DAY_COUNT ? selectPlan(state) : null;
}

export const selectTodayFeeling = createSelector(
  [selectPlan, selectMemberDate],
  (plan, today) => plan?.checkIns.find(({ date }) => date === today)?.feeling ?? null,
);

export const selectStinging = createSelector(
  [selectRunningPlan, selectMemberDate],
  (plan, today) => plan && getStinging(plan.checkIns, today),
);

export const selectPatchTestQuestions = createSelector(
  [selectRunningPlan, selectIsDoneLookup],
  (plan, isDone) => (plan ? listPatchTestQuestions(plan, isDone) : []),
);

export function selectIsLightDay(state: RootState): boolean {
  return selectRunningPlan(state)?.lightDates.includes(selectMemberDate(state)) ?? false;
}

/** Nothing was ticked today or on the three plan days before it. */
export function selectIsReturning(state: RootState): boolean {
  const today = selectMemberDate(state);
  return (
    selectRunningPlan(state) !== null &&
    selectDayNumber(state) > MISSED_DAY_COUNT &&
    Array.from({ length: MISSED_DAY_COUNT + 1 }, (_, age) => addCalendarDays(today, -age)).every(
      (date) => selectDayTotal(state, date).doneCount === 0,
    )
  );
}

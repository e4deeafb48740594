import { createSelector } from '@reduxjs/toolkit';

import type { Plan, ScanSummary } from '../../types/api';
import { addCalendarDays, type CalendarDate } from '../../utils/calendar';
import { getMemberDate } from '../../utils/memberDay';
import { getDateOfPlanDay, PLAN_DAY_COUNT } from '../../utils/planProgress';
import type { ResultOptions } from '../../utils/scanResults';
import { selectTimeZone } from '../environment/slice';
import { selectDoneScans } from '../scans/slice';
import { selectUser } from '../session/slice';
import type { RootState } from '../types';
import { selectDayStart, selectMemberDate } from './clock';
import { selectRecentPlans } from './selectors';

// A scan taken this soon after a week, as its review suggests, still belongs to that week.
const REVIEW_SCAN_DELAY_DAYS = 2;

export interface DatedScan extends ScanSummary {
  date: CalendarDate;
}

/** Each is absent when the member has no such scan. They are never the same scan. */
export interface ScanPair {
  first?: DatedScan;
  latest?: DatedScan;
}

/** The newest plan that has reached day 30, unless another replaced it before. */
export function selectReportedPlan(state: RootState): Plan | undefined {
  const today = selectMemberDate(state);
  return selectRecentPlans(state).find((plan) => {
    const lastDate = getDateOfPlanDay(plan.startDate, PLAN_DAY_COUNT);
    return lastDate <= today && lastDate <= addCalendarDays(plan.endDate, 1);
  });
}

/** The scan that `plan` began with, and the latest one up to `lastDate`. */
const selectScanPair = createSelector(
  [
    selectDoneScans,
    selectTimeZone,
    selectDayStart,
    (_state: RootState, plan: Plan) => plan,
    (_state: RootState, _plan: Plan, lastDate: CalendarDate) => lastDate,
  ],
  (scans, timeZone, dayStart, plan, lastDate): ScanPair => {
    const getDate = (scan: ScanSummary) => getMemberDate(scan.createdAt, timeZone, dayStart);
    const addDate = (scan?: ScanSummary) => scan && { ...scan, date: getDate(scan) };
    const first =
      scans.find((scan) => scan.id === plan.scanId) ??
      scans.find((scan) => getDate(scan) <= plan.startDate) ??
      scans.at(-1);
    const latest = scans.find((scan) => scan === first || getDate(scan) <= lastDate);
    return { first: addDate(first), latest: addDate(latest === first ? undefined : latest) };
  },
);

/** A report follows new scans until the next plan starts. */
export function selectReportScans(state: RootState, plan: Plan): ScanPair {
  const plans = selectRecentPlans(state);
  const nextPlan = plans[plans.findIndex(({ id }) => id === plan.id) - 1];
  return selectScanPair(state, plan, nextPlan?.startDate ?? selectMemberDate(state));
}

export function selectReviewScans(state: RootState, plan: Plan, lastDay: number): ScanPair {
  return selectScanPair(
    state,
    plan,
    getDateOfPlanDay(plan.startDate, lastDay + REVIEW_SCAN_DELAY_DAYS),
  );
}

/** A minor hears about jawline or symmetry only as their own goal. */
export const selectResultOptions = createSelector(
  selectUser,
  (user): ResultOptions => ({
    areScoresHidden: user?.hideScores ?? false,
    shapeMetrics: (['jawline', 'symmetry'] as const).filter(
      (metric) => !user?.isMinor || user.goals.includes(metric),
    ),
  }),
);

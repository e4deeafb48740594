import { createDayFigure, type Figure } from '../../components/FigureTiles';
import { useAppSelector } from '../../store/hooks';
import { selectReportScans, type DatedScan } from '../../store/plans/reportSelectors';
import { selectPlanFigures } from '../../store/plans/summary';
import type { Plan } from '../../types/api';
import type { DayTotal } from '../../utils/dayTotals';
import { getDayNumber, PLAN_DAY_COUNT } from '../../utils/planProgress';
import type { ResultRow } from '../../utils/scanResults';
import { formatCount } from '../../utils/text';
import { countFeelings } from '../../utils/weekReview';
import { useScanResults } from './useScanResults';

export interface ReportPhoto {
  scanId: string;
  label: string;
}

export interface Report {
  headline: string;
  /** In the member's own voice, and silent about how they look. */
  shareHeadline: string;
  /** The first and the latest. Null without two scans. */
  photos: [ReportPhoto, ReportPhoto] | null;
  rows: ResultRow[];
  figures: Figure[];
  days: DayTotal[];
}

function createPhoto(plan: Plan, { id, date }: DatedScan): ReportPhoto {
  const day = getDayNumber(plan.startDate, date);
  return { scanId: id, label: day < 1 ? 'Before' : `Day ${day}` };
}

/** Returns undefined while the scans are being read from the phone. */
export function useReport(plan: Plan): Report | undefined {
  const { days, onTrackDayCount, bestStreak, doneCount } = useAppSelector((state) =>
    selectPlanFigures(state, plan),
  );
  const scans = useAppSelector((state) => selectReportScans(state, plan));
  const results = useScanResults(scans);
  if (results === undefined) {
    return undefined;
  }
  const feelingCounts = countFeelings(
    plan.checkIns,
    days.map(({ date }) => date),
  );
  const hasCheckIns = Object.values(feelingCounts).some((count) => count > 0);
  const effortHeadline =
    onTrackDayCount > 0
      ? `You showed up on ${formatCount(onTrackDayCount, 'day')}.`
      : 'Any day is a good day to start again.';
  return {
    headline: results?.headline ?? effortHeadline,
    shareHeadline:
      onTrackDayCount > 0
        ? `I showed up on ${formatCount(onTrackDayCount, 'day')}.`
        : 'Thirty days of getting to know my skin.',
    photos:
      scans.first && scans.latest
        ? [createPhoto(plan, scans.first), createPhoto(plan, scans.latest)]
        : null,
    rows: results?.rows ?? [],
    figures: [
      { label: 'On track', value: onTrackDayCount, unit: `of ${PLAN_DAY_COUNT} days` },
      createDayFigure('Best streak', bestStreak),
      hasCheckIns
        ? createDayFigure('Felt calm', feelingCounts.calm)
        : { label: 'Ticked', value: doneCount, unit: doneCount === 1 ? 'task' : 'tasks' },
    ],
    days,
  };
}

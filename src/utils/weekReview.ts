/** The words of a weekly review. */
import type { Schemas } from '../types/api';
import type { CalendarDate } from './calendar';
import { formatCount } from './text';

type Feeling = Schemas['Feeling'];
export type FeelingCounts = Record<Feeling, number>;

export interface NextStep {
  title: string;
  message: string;
  action: 'scan' | 'today';
}

export interface WeekFacts {
  onTrackDayCount: number;
  dayCount: number;
  feelingCounts: FeelingCounts;
  isScanDue: boolean;
  /** Undefined after week 4. */
  nextFocus: string | undefined;
}

/** Counts the check-ins that fall on `dates`. */
export function countFeelings(
  checkIns: Schemas['CheckIn'][],
  dates: CalendarDate[],
): FeelingCounts {
  const counts = { calm: 0, dry: 0, stinging: 0, spotty: 0 };
  for (const { feeling } of checkIns.filter(({ date }) => dates.includes(date))) {
    counts[feeling] += 1;
  }
  return counts;
}

export function describeFeelings(counts: FeelingCounts): string {
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .sort(([, first], [, second]) => second - first)
    .map(([feeling, count]) => `${feeling} on ${formatCount(count, 'day')}`);
  return parts.length === 0
    ? "You didn't check in this week. One tap on Today lets your plan adjust."
    : `It felt ${parts.join(', ')}.`;
}

export function getWeekHeadline(onTrackDayCount: number, dayCount: number): string {
  if (onTrackDayCount === 0) {
    return 'This week got away. That happens.';
  }
  if (onTrackDayCount === dayCount) {
    return 'You showed up every day.';
  }
  return onTrackDayCount * 2 > dayCount ? 'You showed up on most days.' : 'You made a start.';
}

/** Comfort comes first, then regularity, then a new measurement. */
export function chooseNextStep(week: WeekFacts): NextStep {
  if (week.feelingCounts.stinging >= 2) {
    const message = 'Keep to cleanser, moisturiser and sunscreen. If it lasts, ask a pharmacist.';
    return { title: 'Let the stinging settle', message, action: 'today' };
  }
  if (week.onTrackDayCount * 2 <= week.dayCount) {
    const message = 'Tie your routine to something you already do, like brushing your teeth.';
    return { title: 'Make it easy to start', message, action: 'today' };
  }
  if (week.feelingCounts.dry * 2 > week.dayCount) {
    const message = 'Put moisturiser on while your skin is still damp, morning and night.';
    return { title: 'Hold on to moisture', message, action: 'today' };
  }
  if (week.isScanDue) {
    const message = 'Use the same spot and light as last time, so the two can be compared.';
    return { title: 'Take a new scan', message, action: 'scan' };
  }
  const message = week.nextFocus
    ? `Next up: ${week.nextFocus}.`
    : 'Your daily checklist carries your routine on.';
  return { title: 'Keep going as you are', message, action: 'today' };
}

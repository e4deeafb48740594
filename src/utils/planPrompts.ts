/** When the plan has something to ask or to explain. */
import type { Plan, Schemas } from '../types/api';
import { countDaysBetween, type CalendarDate } from './calendar';

export const BASICS_DAY_COUNT = 3;
export const MISSED_DAY_COUNT = 3;
export const FIRST_PREVIEW_DAY = 23;
const LASTING_STINGING_DAY_COUNT = 7;

export interface Stinging {
  /** The days of basics that are left, today included. */
  remainingDayCount: number;
  /** It also stung two or more days before the latest report, within a week. */
  isLasting: boolean;
}

export function getStinging(checkIns: Plan['checkIns'], today: CalendarDate): Stinging | null {
  const ages = checkIns
    .filter(({ feeling }) => feeling === 'stinging')
    .map(({ date }) => countDaysBetween(date, today))
    .filter((age) => age >= 0);
  const latestAge = Math.min(...ages);
  if (latestAge >= BASICS_DAY_COUNT) {
    return null;
  }
  const gaps = ages.map((age) => age - latestAge);
  return {
    remainingDayCount: BASICS_DAY_COUNT - latestAge,
    isLasting: gaps.some((gap) => gap >= BASICS_DAY_COUNT - 1 && gap <= LASTING_STINGING_DAY_COUNT),
  };
}

export interface PatchTestQuestion
  extends Pick<Schemas['PatchTest'], 'stepId' | 'name' | 'productType'> {
  /** False for a product from the shelf, which the member may already be using. */
  isTested: boolean;
}

/** Asks once a test has all its ticks, or before the test of a product that the member owns. */
export function listPatchTestQuestions(
  plan: Plan,
  isDone: (taskId: string) => boolean,
): PatchTestQuestion[] {
  return plan.patchTests.flatMap(({ stepId, name, productType, isOnShelf, requiredCount }) => {
    const tickCount = plan.tasks.filter((task) => task.stepId === stepId && isDone(task.id)).length;
    const isTested = tickCount >= requiredCount;
    return isTested || (isOnShelf && tickCount === 0)
      ? { stepId, name, productType, isTested }
      : [];
  });
}

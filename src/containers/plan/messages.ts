import type { Habit } from '../../types/api';
import { isTreatment } from '../../utils/routineEdits';

export const PATCH_TEST_MESSAGES = {
  calm: "Good. It joins your routine gently, and we'll step up as you use it.",
  reacted: "It's out of your plan. Wash it off, and ask a pharmacist if your skin doesn't settle.",
};

export function describeAddition(habit: Habit): string {
  return isTreatment(habit.role)
    ? `${habit.title} is in your plan. A new active starts with a patch test.`
    : `${habit.title} is in your routine.`;
}

import type { User } from '../types/api';

/** Whether the questions that decide which actives a member may be offered are still open. */
export function hasOpenCareQuestions({ isMinor, isPregnant, usesPrescription }: User): boolean {
  return usesPrescription === null || (!isMinor && isPregnant === null);
}

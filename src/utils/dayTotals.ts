/** How the ticks of a date add up, also when it spans two plans. */
import type { Task } from '../types/api';
import type { CalendarDate } from './calendar';
import { sumTotals, type TaskTotal } from './planProgress';

export type Slot = Task['slot'];

export interface DayTotal extends TaskTotal {
  date: CalendarDate;
  /** The phone's UTC offsets, in minutes, at the date's ticks. Ticks of release 1.0 have none. */
  utcOffsets: number[];
}

/** One plan's tasks for one slot of one date. */
export interface RoutineTotal extends TaskTotal {
  slot: Slot;
  /** Only the ticked tasks of an optional routine count. */
  isOptional: boolean;
  utcOffsets: number[];
}

/** A plan that starts in the evening asks only for the night routine on day 1. */
export function isRoutineOptional(startedInEvening: boolean, day: number, slot: Slot): boolean {
  return startedInEvening && day === 1 && slot !== 'night';
}

/**
 * Returns the routine that fills `slot`: the one with the most ticks, and of equals the first.
 * `routines` are those of one date, the newest plan's first.
 */
export function pickRoutine<Routine extends Pick<RoutineTotal, 'slot' | 'doneCount'>>(
  routines: Routine[],
  slot: Slot,
): Routine | undefined {
  const candidates = routines.filter((routine) => routine.slot === slot);
  const highestDoneCount = Math.max(...candidates.map((routine) => routine.doneCount));
  return candidates.find((routine) => routine.doneCount === highestDoneCount);
}

/** `routines` are those of `date`, the newest plan's first. */
export function calculateDayTotal(date: CalendarDate, routines: RoutineTotal[]): DayTotal {
  const pickedTotals = routines
    .filter((routine) => routine === pickRoutine(routines, routine.slot))
    .map(({ slot, doneCount, totalCount }) => {
      const isOptional = routines.some((routine) => routine.slot === slot && routine.isOptional);
      return { doneCount, totalCount: isOptional ? doneCount : totalCount };
    });
  return {
    date,
    ...sumTotals(pickedTotals),
    utcOffsets: routines.flatMap((routine) => routine.utcOffsets),
  };
}

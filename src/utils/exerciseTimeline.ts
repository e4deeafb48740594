import type { ExerciseStep } from './exercises';
import type { Workout, WorkoutPart } from './workouts';

/** One performance of a step. Times are milliseconds from the start of the workout. */
export interface TimelineEntry {
  part: WorkoutPart;
  step: ExerciseStep;
  stepIndex: number;
  repIndex: number;
  startMs: number;
  endMs: number;
}

/** Returns every step of every repetition of every part, in order. */
export function createTimeline({ parts }: Pick<Workout, 'parts'>): TimelineEntry[] {
  const timeline: TimelineEntry[] = [];
  for (const part of parts) {
    for (let repIndex = 0; repIndex < part.reps; repIndex++) {
      for (const [stepIndex, step] of part.steps.entries()) {
        const startMs = timeline.at(-1)?.endMs ?? 0;
        const endMs = startMs + step.seconds * 1000;
        timeline.push({ part, step, stepIndex, repIndex, startMs, endMs });
      }
    }
  }
  return timeline;
}

/** Returns the entry in progress at `elapsedMs`, or undefined once the timeline has ended. */
export function findEntryAt(
  timeline: TimelineEntry[],
  elapsedMs: number,
): TimelineEntry | undefined {
  return timeline.find((entry) => elapsedMs < entry.endMs);
}

/** Rounds up, so that a countdown reads "0:01" during its last second. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns the fraction of `entry`, 0 to 1, that has passed at `elapsedMs`. */
export function getEntryProgress({ startMs, endMs }: TimelineEntry, elapsedMs: number): number {
  return Math.min(1, Math.max(0, (elapsedMs - startMs) / (endMs - startMs)));
}

import { MOVEMENTS } from '../../components/illustrations/movements';
import type { Movement } from '../../utils/exercises';
import type { TimelineEntry } from '../../utils/exerciseTimeline';
import { MOVEMENT_POSES } from '../../utils/mirror/poses';

export const PREPARATION_TEXT = 'Relax your face and look at the screen.';

const COUNTDOWN_WORDS = ['One', 'Two', 'Three'];
/** Long enough to read the longest instruction, which a new cue would interrupt. */
const INSTRUCTION_MS = 6000;

function isHold(movement: Movement): boolean {
  const gestureKind = MOVEMENTS[movement].gesture?.kind;
  return movement in MOVEMENT_POSES || gestureKind === 'push' || gestureKind === 'press';
}

/** Returns the text to speak at `elapsedMs`. The player speaks it each time it changes. */
export function getSpokenCue(
  entry: TimelineEntry,
  elapsedMs: number,
  isHoldConfirmed: boolean,
): string {
  const { part, step, stepIndex, repIndex, startMs, endMs } = entry;
  const countdownWord = COUNTDOWN_WORDS[Math.ceil((endMs - elapsedMs) / 1000) - 1];
  if (countdownWord && isHold(step.movement)) {
    return countdownWord;
  }
  if (isHoldConfirmed && elapsedMs - startMs >= INSTRUCTION_MS) {
    return "That's it.";
  }
  return stepIndex === 0 && repIndex === 0 ? `${part.title}. ${step.text}` : step.text;
}

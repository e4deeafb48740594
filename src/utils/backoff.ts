/**
 * Returns a delay that doubles with each `attempt`, from 0, up to `maxDelayMs`. It is shortened at
 * random by up to half, which keeps phones from returning together after an outage.
 */
export function getBackoffMs(attempt: number, firstDelayMs: number, maxDelayMs: number): number {
  return Math.min(firstDelayMs * 2 ** attempt, maxDelayMs) * (0.5 + Math.random() / 2);
}

/**
 * Whether the difference between two scans is a change. The coach applies the same rule, in
 * server/aglow/analysis/changes.py. Both are tested against score_change_cases.json.
 */
import type { Scan, Schemas } from '../types/api';

export type Metric = keyof Schemas['ChangeThresholds'];

/** Why the scores of two scans cannot be compared. */
export type Mismatch = 'version' | 'light' | 'pose' | 'distance';

/** `same` covers any difference within retake noise. `unknown` comes with a mismatch. */
export type Direction = 'up' | 'down' | 'same' | 'unknown';

export interface ScoreChange {
  difference: number;
  direction: Direction;
  mismatch: Mismatch | null;
}

export interface ZoneChange {
  name: Schemas['SkinZoneName'];
  difference: number;
  direction: Direction;
}

export const METRICS: readonly { value: Metric; label: string; shortLabel: string }[] = [
  { value: 'potentialScore', label: 'Potential', shortLabel: 'Potential' },
  { value: 'skinClarity', label: 'Skin clarity', shortLabel: 'Skin' },
  { value: 'jawline', label: 'Jawline', shortLabel: 'Jawline' },
  { value: 'symmetry', label: 'Symmetry', shortLabel: 'Symmetry' },
];

// Beyond these differences, the thresholds have not been measured.
const MAX_BRIGHTNESS_RATIO = 2.5;
const MAX_SIDE_LIGHT_DIFFERENCE_STOPS = 2;
const MAX_POSE_DIFFERENCE_DEGREES = 15;
const MAX_FACE_WIDTH_RATIO = 1.7;

type ScoredScan = Pick<Scan, Metric | 'analysisVersion' | 'conditions' | 'changeThresholds'>;
type ZonedScan = ScoredScan & Pick<Scan, 'geometry'>;

function exceedsRatio(first: number, second: number, maxRatio: number): boolean {
  return Math.max(first, second) > maxRatio * Math.min(first, second);
}

export function findMismatch(before: ScoredScan, after: ScoredScan): Mismatch | null {
  if (before.analysisVersion !== after.analysisVersion) {
    return 'version';
  }
  const [first, second] = [before.conditions, after.conditions];
  if (!first || !second) {
    return null;
  }
  if (
    exceedsRatio(first.brightness, second.brightness, MAX_BRIGHTNESS_RATIO) ||
    Math.abs(first.sideLight - second.sideLight) > MAX_SIDE_LIGHT_DIFFERENCE_STOPS
  ) {
    return 'light';
  }
  if (
    Math.abs(first.yawDegrees - second.yawDegrees) > MAX_POSE_DIFFERENCE_DEGREES ||
    Math.abs(first.pitchDegrees - second.pitchDegrees) > MAX_POSE_DIFFERENCE_DEGREES
  ) {
    return 'pose';
  }
  return exceedsRatio(first.faceWidth, second.faceWidth, MAX_FACE_WIDTH_RATIO) ? 'distance' : null;
}

function getDirection(
  before: ScoredScan,
  after: ScoredScan,
  metric: Metric,
  difference: number,
): Direction {
  const threshold = Math.max(
    ...[before, after].map((scan) => scan.changeThresholds?.[metric] ?? Infinity),
  );
  if (Math.abs(difference) < threshold) {
    return 'same';
  }
  return difference > 0 ? 'up' : 'down';
}

export function getScoreChange(before: ScoredScan, after: ScoredScan, metric: Metric): ScoreChange {
  const difference = (after[metric] ?? 0) - (before[metric] ?? 0);
  const mismatch = findMismatch(before, after);
  const direction = mismatch ? 'unknown' : getDirection(before, after, metric, difference);
  return { difference, direction, mismatch };
}

export function isRealChange({ direction }: { direction: Direction }): boolean {
  return direction === 'up' || direction === 'down';
}

/**
 * Covers the zones that both scans show. One zone is noisier than the whole face, so it changes
 * only together with skin clarity.
 */
export function getZoneChanges(before: ZonedScan, after: ZonedScan): ZoneChange[] {
  const overall = getScoreChange(before, after, 'skinClarity');
  return (after.geometry?.skinZones ?? []).flatMap(({ name, clarity }) => {
    const earlierZone = before.geometry?.skinZones.find((zone) => zone.name === name);
    if (!earlierZone) {
      return [];
    }
    const difference = clarity - earlierZone.clarity;
    const followsOverall =
      getDirection(before, after, 'skinClarity', difference) === overall.direction;
    return {
      name,
      difference,
      direction: followsOverall || overall.mismatch ? overall.direction : 'same',
    };
  });
}

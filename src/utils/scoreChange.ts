import type { Scan, Schemas } from '../types/api';

export type Metric = keyof Schemas['ChangeThresholds'];

export interface ScoreChange {
  difference: number;
  /** `same` covers any difference within retake noise. */
  direction: 'up' | 'down' | 'same';
}

export const METRICS: readonly { value: Metric; label: string; shortLabel: string }[] = [
  { value: 'potentialScore', label: 'Potential', shortLabel: 'Potential' },
  { value: 'skinClarity', label: 'Skin clarity', shortLabel: 'Skin' },
  { value: 'jawline', label: 'Jawline', shortLabel: 'Jawline' },
  { value: 'symmetry', label: 'Symmetry', shortLabel: 'Symmetry' },
];

type ScoredScan = Pick<Scan, Metric | 'changeThresholds'>;

export function getScoreChange(before: ScoredScan, after: ScoredScan, metric: Metric): ScoreChange {
  const difference = (after[metric] ?? 0) - (before[metric] ?? 0);
  const threshold = Math.max(
    ...[before, after].map((scan) => scan.changeThresholds?.[metric] ?? Infinity),
  );
  if (Math.abs(difference) < threshold) {
    return { difference, direction: 'same' };
  }
  return { difference, direction: difference > 0 ? 'up' : 'down' };
}

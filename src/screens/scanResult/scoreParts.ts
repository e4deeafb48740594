import type { ScanDetails } from '../../types/api';
import type { Metric } from '../../utils/scoreChange';

/** Says how a score follows from its parts. Returns null for a score without parts. */
export function describeScoreParts(scan: ScanDetails, metric: Metric): string | null {
  if (metric === 'potentialScore') {
    return (
      `35% of skin (${scan.skinClarity}), 25% of jawline (${scan.jawline}) and 25% of symmetry ` +
      `(${scan.symmetry}), plus 15. Everyone gets those 15 points. They stand for your daily ` +
      "habits, which a photo can't show."
    );
  }
  if (metric === 'skinClarity' && hasZoneAverage(scan)) {
    return `Your ${scan.skinClarity} is the average of the zones on your photo. The cheeks count most, because they are the largest.`;
  }
  return null;
}

/** The zone scores of analysis version 1 do not add up to its skin clarity. */
export function hasZoneAverage({ analysisVersion }: ScanDetails): boolean {
  return (analysisVersion ?? 1) > 1;
}

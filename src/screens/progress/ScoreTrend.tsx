import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { spacing } from '../../config/theme';
import { useFormatScanDate } from '../../hooks/useFormatScanDate';
import type { ScanSummary } from '../../types/api';
import { getScoreChange, isRealChange, METRICS, type Metric } from '../../utils/scoreChange';
import { formatCount, formatSignedNumber } from '../../utils/text';
import { ScoreChart } from './ScoreChart';

const METRIC_OPTIONS = METRICS.map(({ value, shortLabel }) => ({ value, label: shortLabel }));

/** `scans` are newest first. */
export function ScoreTrend({ scans }: { scans: ScanSummary[] }): ReactElement | null {
  const formatScanDate = useFormatScanDate();
  const [metric, setMetric] = useState<Metric>('potentialScore');
  const points = useMemo(
    () =>
      scans
        .map((scan) => ({
          timestamp: Date.parse(scan.createdAt),
          score: scan[metric] ?? 0,
          analysisVersion: scan.analysisVersion,
        }))
        .reverse(),
    [scans, metric],
  );
  const latest = scans[0];
  const first = scans.at(-1);
  if (!latest || !first) {
    return null;
  }

  const change = getScoreChange(first, latest, metric);
  const { difference, direction } = change;
  const since = `since ${formatScanDate(first.createdAt)}`;
  const trend = {
    up: since,
    down: since,
    same: `About the same ${since}`,
    unknown: 'Too different from your first scan to compare',
  }[direction];
  const metricLabel = METRICS.find(({ value }) => value === metric)?.label;
  const chartSummary =
    `${metricLabel} over ${formatCount(scans.length, 'scan')}: ` +
    `${first[metric]} on ${formatScanDate(first.createdAt)}` +
    (scans.length > 1 ? `, ${latest[metric]} on ${formatScanDate(latest.createdAt)}` : '');
  return (
    <>
      <ChipGroup label="Score" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <Card style={styles.card}>
        <View accessible style={styles.headline}>
          <AppText variant="display">{latest[metric]}</AppText>
          {isRealChange(change) && (
            <AppText variant="strong" color={direction === 'up' ? 'success' : 'textSecondary'}>
              {formatSignedNumber(difference)}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" style={styles.trend}>
            {scans.length > 1 ? trend : 'Your starting point'}
          </AppText>
        </View>
        <ScoreChart points={points} summary={chartSummary} formatTimestamp={formatScanDate} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingBottom: spacing.gap },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  trend: { flex: 1 },
});

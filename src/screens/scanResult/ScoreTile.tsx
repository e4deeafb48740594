import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import type { ScanDetails } from '../../types/api';
import type { Metric } from '../../utils/scoreChange';
import { CountUpText } from './CountUpText';
import { METRIC_EXPLANATIONS } from './metricExplanations';

interface ScoreTileProps {
  scan: ScanDetails;
  metric: Metric;
  isScoreHidden: boolean;
  onPress(): void;
}

export function ScoreTile({ scan, metric, isScoreHidden, onPress }: ScoreTileProps): ReactElement {
  const { label } = METRIC_EXPLANATIONS[metric];
  const score = scan[metric] ?? 0;
  const margin = `give or take ${scan.changeThresholds?.[metric]}`;
  return (
    <Touchable
      aria-label={isScoreHidden ? label : `${label}, ${score} out of 100, ${margin}`}
      accessibilityHint="Shows what was measured"
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        {isScoreHidden ? (
          <AppText variant="strong">View</AppText>
        ) : (
          <>
            <CountUpText value={score} variant="title" />
            <AppText variant="caption" color="textCaption">
              {margin}
            </AppText>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Three to a row; with large text a tile outgrows its minimum and the row wraps.
  tile: { flexGrow: 1, minWidth: '31.5%' },
  card: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: spacing.gap },
});

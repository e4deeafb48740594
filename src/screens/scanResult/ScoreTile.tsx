import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { Metric } from '../../utils/scoreChange';
import { CountUpText } from './CountUpText';
import { describeScore, METRIC_EXPLANATIONS } from './metricExplanations';

interface ScoreTileProps {
  metric: Exclude<Metric, 'potentialScore'>;
  score: number;
  onPress(): void;
}

export function ScoreTile({ metric, score, onPress }: ScoreTileProps): ReactElement {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const { label } = METRIC_EXPLANATIONS[metric];
  const description = describeScore(metric, score);
  return (
    <Touchable
      aria-label={areScoresHidden ? label : `${label}, ${score} out of 100, ${description}`}
      accessibilityHint="Shows what was measured"
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={styles.valueRow}>
          {areScoresHidden ? (
            <AppText variant="strong">View</AppText>
          ) : (
            <CountUpText value={score} variant="title" />
          )}
          <Icon source={ChevronRight} size={16} color="textCaption" />
        </View>
        {!areScoresHidden && (
          <>
            <ProgressBar progress={score / 100} />
            <AppText variant="caption" color="textSecondary">
              {description}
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
  card: { flexGrow: 1, gap: spacing.tiny, paddingHorizontal: 10, paddingVertical: spacing.gap },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

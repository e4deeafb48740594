import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { colors, spacing } from '../../config/theme';
import type { ScanSummary } from '../../types/api';
import { getScoreChange, METRICS, type Direction } from '../../utils/scoreChange';
import { formatSignedNumber } from '../../utils/text';

const CAPTIONS: Partial<Record<Direction, string>> = {
  same: 'About the same',
  unknown: "Can't be judged",
};

interface MetricChangesProps {
  before: ScanSummary;
  after: ScanSummary;
}

export function MetricChanges({ before, after }: MetricChangesProps): ReactElement {
  return (
    <Card style={styles.card}>
      {METRICS.map(({ value: metric, label }, index) => {
        const { difference, direction } = getScoreChange(before, after, metric);
        const change = formatSignedNumber(difference);
        const caption = CAPTIONS[direction];
        const isJudged = direction !== 'unknown';
        const labelParts = [
          `${label}: from ${before[metric]} to ${after[metric]}`,
          isJudged && change,
          caption?.toLowerCase(),
        ];
        return (
          <View
            key={metric}
            accessible
            role="group"
            aria-label={labelParts.filter(Boolean).join(', ')}
            style={[styles.row, index > 0 && styles.divided]}
          >
            <View style={styles.name}>
              <AppText variant="strong">{label}</AppText>
              {caption !== undefined && (
                <AppText variant="caption" color="textCaption">
                  {caption}
                </AppText>
              )}
            </View>
            <AppText color="textSecondary">{before[metric]}</AppText>
            <Icon source={ArrowRight} size={14} color="textCaption" />
            <AppText variant="strong">{after[metric]}</AppText>
            {isJudged && (
              <Pill
                label={change}
                color={direction === 'up' ? 'success' : 'text'}
                backgroundColor={direction === 'up' ? 'successTint' : 'control'}
                style={styles.change}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.tiny },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gap,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  name: { flex: 1 },
  change: { minWidth: 54, marginLeft: spacing.tiny, paddingHorizontal: spacing.small },
});

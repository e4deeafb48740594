import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { colors, spacing } from '../../config/theme';
import type { ScanSummary } from '../../types/api';
import { getScoreChange, METRICS } from '../../utils/scoreChange';
import { formatSignedNumber } from '../../utils/text';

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
        const verdict = direction === 'same' ? ', about the same' : '';
        return (
          <View
            key={metric}
            accessible
            role="group"
            aria-label={`${label}: from ${before[metric]} to ${after[metric]}, ${change}${verdict}`}
            style={[styles.row, index > 0 && styles.divided]}
          >
            <View style={styles.name}>
              <AppText variant="strong">{label}</AppText>
              {direction === 'same' && (
                <AppText variant="caption" color="textCaption">
                  About the same
                </AppText>
              )}
            </View>
            <AppText color="textSecondary">{before[metric]}</AppText>
            <Icon source={ArrowRight} size={14} color="textCaption" />
            <AppText variant="strong">{after[metric]}</AppText>
            <Pill
              label={change}
              color={direction === 'up' ? 'success' : 'text'}
              backgroundColor={direction === 'up' ? 'successTint' : 'control'}
              style={styles.change}
            />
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

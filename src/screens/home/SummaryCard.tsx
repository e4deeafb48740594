import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { spacing } from '../../config/theme';
import type { TaskTotal } from '../../utils/planProgress';
import { CompletionRing } from './CompletionRing';
import { LatestScore } from './LatestScore';

interface SummaryCardProps {
  overline: string;
  total: TaskTotal;
  headline: string;
  suffix?: string;
}

export function SummaryCard({ overline, total, headline, suffix }: SummaryCardProps): ReactElement {
  return (
    <Card isLead style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="accentText">
          {overline}
        </AppText>
        <View
          accessible
          role="heading"
          aria-label={suffix ? `${headline} ${suffix}` : headline}
          style={styles.headline}
        >
          <AppText variant="display">{headline}</AppText>
          {suffix !== undefined && (
            <AppText variant="strong" color="textSecondary">
              {suffix}
            </AppText>
          )}
        </View>
        <LatestScore />
      </View>
      <CompletionRing total={total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  text: { flex: 1 },
});

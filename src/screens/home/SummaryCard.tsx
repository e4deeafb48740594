import type { ReactElement, ReactNode } from 'react';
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
  /** The headline. */
  children: ReactNode;
}

export function SummaryCard({ overline, total, children }: SummaryCardProps): ReactElement {
  return (
    <Card isLead style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="accentText">
          {overline}
        </AppText>
        <AppText variant="display" role="heading">
          {children}
        </AppText>
        <LatestScore />
      </View>
      <CompletionRing total={total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});

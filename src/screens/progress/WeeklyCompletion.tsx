import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectPlanFigures } from '../../store/plans/summary';
import type { Plan } from '../../types/api';

export function WeeklyCompletion({ plan }: { plan: Plan }): ReactElement {
  const { weeks } = useAppSelector((state) => selectPlanFigures(state, plan));
  const columnStyle = { minWidth: 52 * useWindowDimensions().fontScale };
  return (
    <Card style={styles.card}>
      <AppText variant="section" role="heading">
        Tasks done
      </AppText>
      {weeks.map(({ index, percentage }) => (
        <View key={index} accessible style={styles.row}>
          <AppText color="textSecondary" style={columnStyle}>
            Week {index}
          </AppText>
          <ProgressBar progress={percentage / 100} style={styles.bar} />
          <AppText variant="strong" align="right" style={columnStyle}>
            {percentage}%
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  bar: { flex: 1 },
});

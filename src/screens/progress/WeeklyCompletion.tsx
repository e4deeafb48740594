import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectWeekTotals } from '../../store/plans/selectors';
import { formatCompletion, getFraction } from '../../utils/planProgress';

export function WeeklyCompletion(): ReactElement {
  const weeks = useAppSelector(selectWeekTotals);
  const columnStyle = { minWidth: 52 * useWindowDimensions().fontScale };
  return (
    <Card style={styles.card}>
      <AppText variant="section" role="heading">
        Tasks done
      </AppText>
      {weeks.map((total, index) => (
        <View key={index} accessible style={styles.row}>
          <AppText color="textSecondary" style={columnStyle}>
            Week {index + 1}
          </AppText>
          <ProgressBar progress={getFraction(total)} style={styles.bar} />
          <AppText variant="strong" align="right" style={columnStyle}>
            {formatCompletion(total)}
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

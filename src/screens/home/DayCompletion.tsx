import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { sizes, spacing } from '../../config/theme';
import { formatRelativeDate } from '../../containers/DayCapsule';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { selectDayTotal } from '../../store/plans/selectors';
import { formatDate, type CalendarDate } from '../../utils/calendar';
import { getPercentage, isTickable } from '../../utils/planProgress';
import { LatestScore } from './LatestScore';

export function DayCompletion({ date }: { date: CalendarDate }): ReactElement {
  const today = useAppSelector(selectMemberDate);
  const percentage = useAppSelector((state) => getPercentage(selectDayTotal(state, date)));
  const dateName = isTickable(date, today)
    ? formatRelativeDate(date, today)
    : `on ${formatDate(date, 'd MMM')}`;
  return (
    <View style={styles.row}>
      <AppText variant="small" color="textSecondary" style={styles.text}>
        <AppText variant="chip">{percentage}%</AppText> {dateName}
      </AppText>
      <ProgressBar progress={percentage / 100} style={styles.bar} />
      <LatestScore />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginBottom: -spacing.gap,
  },
  text: { flexShrink: 1 },
  bar: { flex: 1, minWidth: 24 },
});

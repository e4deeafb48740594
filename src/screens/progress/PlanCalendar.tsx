import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { colors, radii, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber } from '../../store/plans/selectors';
import { selectPlanFigures } from '../../store/plans/summary';
import type { Plan } from '../../types/api';
import { formatDate } from '../../utils/calendar';
import type { DayTotal } from '../../utils/dayTotals';
import { isOnTrack } from '../../utils/streak';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const COLUMN_PERCENTAGE = 14.28;

const DayCell = memo(function DayCellContent({
  isToday,
  isFuture,
  ...total
}: Omit<DayTotal, 'utcOffsets'> & { isToday: boolean; isFuture: boolean }): ReactElement {
  const isAchieved = isOnTrack(total);
  const status = isFuture ? 'still to come' : `${total.doneCount} of ${total.totalCount} done`;
  const restingColor = isFuture ? 'textCaption' : 'text';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(total.date, 'd MMMM')}, ${status}`}
      style={styles.column}
    >
      <View style={[styles.disc, !isFuture && styles.past, total.doneCount > 0 && styles.started]}>
        {isAchieved && <GradientFill direction="diagonal" />}
        <AppText variant="chip" color={isAchieved ? 'onAccent' : restingColor}>
          {formatDate(total.date, 'd')}
        </AppText>
        {isToday && <View style={[styles.disc, styles.today]} />}
      </View>
    </View>
  );
});

export function PlanCalendar({ plan }: { plan: Plan }): ReactElement {
  const { days } = useAppSelector((state) => selectPlanFigures(state, plan));
  const dayNumber = useAppSelector(selectDayNumber);
  const months = [...new Set(days.map(({ date }) => formatDate(date, 'MMM')))];
  const leadingColumnCount = Number(formatDate(plan.startDate, 'i')) - 1;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          Your 30 days
        </AppText>
        <AppText variant="caption" color="textCaption">
          {months.join(' – ')}
        </AppText>
      </View>
      <View style={styles.grid}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} aria-hidden style={styles.column}>
            <AppText variant="caption" color="textCaption">
              {initial}
            </AppText>
          </View>
        ))}
        <View style={{ width: `${leadingColumnCount * COLUMN_PERCENTAGE}%` }} />
        {days.map((total, index) => (
          <DayCell
            key={total.date}
            date={total.date}
            doneCount={total.doneCount}
            totalCount={total.totalCount}
            isToday={index + 1 === dayNumber}
            isFuture={index + 1 > dayNumber}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${COLUMN_PERCENTAGE}%`, alignItems: 'center', paddingVertical: 3 },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  past: { backgroundColor: colors.card },
  started: { backgroundColor: colors.accentBorder },
  today: { position: 'absolute', borderWidth: 2, borderColor: colors.text },
});

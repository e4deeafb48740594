import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCapsule } from '../../containers/DayCapsule';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber, selectTasksOfDay } from '../../store/plans/selectors';
import type { Plan } from '../../types/api';
import type { CalendarDate } from '../../utils/calendar';
import { getDateOfPlanDay, PLAN_DAY_COUNT } from '../../utils/planProgress';

const CAPSULE_COUNT = 7;

/** Returns the first day of today's week, moved so that yesterday shows and day 31 does not. */
function getFirstDay(dayNumber: number, hasDayZero: boolean): number {
  const weekStart = dayNumber - ((dayNumber - 1) % CAPSULE_COUNT);
  const firstDay = Math.max(Math.min(weekStart, dayNumber - 1), hasDayZero ? 0 : 1);
  const latestFirstDay = PLAN_DAY_COUNT - CAPSULE_COUNT + 1;
  return dayNumber > PLAN_DAY_COUNT ? firstDay : Math.min(firstDay, latestFirstDay);
}

interface DayStripProps {
  plan: Plan;
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

export function DayStrip({ plan, selectedDate, onSelect }: DayStripProps): ReactElement {
  const dayNumber = useAppSelector(selectDayNumber);
  // Day 0 is the previous plan's last day, which keeps its own number.
  const dayZeroNumber = useAppSelector((state) => selectTasksOfDay(state, 0)[0]?.day);
  const firstDay = getFirstDay(dayNumber, dayZeroNumber !== undefined);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.row}>
      {Array.from({ length: CAPSULE_COUNT }, (_, index) => {
        const day = firstDay + index;
        const date = getDateOfPlanDay(plan.startDate, day);
        return (
          <DayCapsule
            key={date}
            date={date}
            day={dayNumber > PLAN_DAY_COUNT ? undefined : day || dayZeroNumber}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -3, marginTop: -6 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { DayCapsule } from '../../containers/DayCapsule';
import { RoutineChecklist } from '../../containers/tasks/RoutineChecklist';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import type { Plan } from '../../types/api';
import type { Slot } from '../../utils/dayTotals';
import { getDateOfPlanDay, getDayNumber, isTickable } from '../../utils/planProgress';
import { SLOTS } from '../../utils/routines';

const SLOT_TITLES: Record<Slot, string> = {
  morning: 'Morning',
  anytime: 'Face yoga',
  night: 'Night',
};

/** A week's days, and the tasks of the selected one. */
export function WeekDays({ plan, days }: { plan: Plan; days: number[] }): ReactElement {
  const today = useAppSelector(selectMemberDate);
  const dayNumber = getDayNumber(plan.startDate, today);
  const [selectedDay, setSelectedDay] = useState(
    days.includes(dayNumber) ? dayNumber : Math.min(...days),
  );
  const date = getDateOfPlanDay(plan.startDate, selectedDay);
  return (
    <View style={styles.content}>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {days.map((day) => (
          <View key={day} style={styles.day}>
            <DayCapsule
              date={getDateOfPlanDay(plan.startDate, day)}
              day={day}
              isSelected={day === selectedDay}
              onPress={() => setSelectedDay(day)}
            />
          </View>
        ))}
      </View>
      {SLOTS.map((slot) => (
        <View key={slot}>
          <AppText variant="label" color="textSecondary" role="heading">
            {SLOT_TITLES[slot]}
          </AppText>
          <RoutineChecklist date={date} slot={slot} />
        </View>
      ))}
      {!isTickable(date, today) && (
        <AppText variant="caption" color="textSecondary">
          You can tick a task on its day, or the day after.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.card, paddingTop: spacing.small },
  // Seven 44-point targets are wider than a card beside the path, so the days take two rows.
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  day: { width: '20%', flexDirection: 'row' },
});

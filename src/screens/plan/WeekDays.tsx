import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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

// The days that fit a card beside the path on a small phone. The rest scroll.
const VISIBLE_DAY_COUNT = 5;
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
  const scrollRef = useRef<ScrollView>(null);
  const date = getDateOfPlanDay(plan.startDate, selectedDay);
  return (
    <View style={styles.content}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Day"
        showsHorizontalScrollIndicator={false}
        ref={scrollRef}
        onLayout={() =>
          days.indexOf(selectedDay) >= VISIBLE_DAY_COUNT &&
          scrollRef.current?.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.days}
        style={styles.dayScroller}
      >
        {days.map((day) => (
          <DayCapsule
            key={day}
            date={getDateOfPlanDay(plan.startDate, day)}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => setSelectedDay(day)}
          />
        ))}
      </ScrollView>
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
  dayScroller: { marginHorizontal: -spacing.card },
  days: { flexGrow: 1, paddingHorizontal: spacing.card - 3 },
});

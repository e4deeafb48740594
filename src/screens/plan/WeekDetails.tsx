import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../config/theme';
import { TaskRow } from '../../containers/tasks/TaskRow';
import { useAppSelector } from '../../store/hooks';
import { selectTasksOfDay } from '../../store/plans/selectors';
import type { Schemas, Task } from '../../types/api';
import { getDaysOfWeek } from '../../utils/planProgress';
import { DayCapsules } from './DayCapsules';

const SLOT_TITLES: [Task['slot'], string][] = [
  ['morning', 'Morning'],
  ['anytime', 'Face yoga'],
  ['night', 'Night'],
];

function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" role="heading">
      {title}
    </AppText>
  );
}

function ActionGroup({ title, actions }: { title: string; actions: string[] }): ReactElement {
  return (
    <View style={styles.actions}>
      <GroupTitle title={title} />
      {actions.map((action) => (
        <View key={action} style={styles.action}>
          <View style={styles.bullet} />
          <AppText variant="small" style={styles.actionText}>
            {action}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface WeekDetailsProps {
  week: Schemas['WeekResponse'];
  dayNumber: number;
}

export function WeekDetails({ week, dayNumber }: WeekDetailsProps): ReactElement {
  const days = getDaysOfWeek(week.index);
  const [selectedDay, setSelectedDay] = useState(
    days.includes(dayNumber) ? dayNumber : Math.min(...days),
  );
  const tasks = useAppSelector((state) => selectTasksOfDay(state, selectedDay));
  return (
    <View style={styles.details}>
      <ActionGroup title="Skincare" actions={week.skincareActions} />
      <ActionGroup title="Lifestyle" actions={week.lifestyleActions} />
      <DayCapsules
        days={days}
        today={dayNumber}
        selectedDay={selectedDay}
        onSelect={setSelectedDay}
      />
      {SLOT_TITLES.map(([slot, title]) => (
        <View key={slot}>
          <GroupTitle title={title} />
          {tasks
            .filter((task) => task.slot === slot)
            .map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
        </View>
      ))}
      {selectedDay !== dayNumber && (
        <AppText variant="caption" color="textSecondary">
          You can tick a task on its day, or the day after.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
  actions: { gap: spacing.tiny },
  action: { flexDirection: 'row', gap: spacing.small },
  bullet: { width: 4, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: colors.accent },
  actionText: { flex: 1 },
});

import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../config/theme';
import { TaskRow } from '../../containers/tasks/TaskRow';
import { useAppSelector } from '../../store/hooks';
import { selectDoneCount } from '../../store/plans/selectors';
import type { Task } from '../../types/api';

const ROUTINES = {
  morning: { title: 'Morning', icon: Sunrise, color: 'gold' },
  night: { title: 'Night', icon: Moon, color: 'night' },
} as const;

interface RoutineCardProps {
  slot: keyof typeof ROUTINES;
  tasks: Task[];
}

export function RoutineCard({ slot, tasks }: RoutineCardProps): ReactElement {
  const { title, icon, color } = ROUTINES[slot];
  const doneCount = useAppSelector((state) => selectDoneCount(state, tasks));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon source={icon} color={color} size={22} />
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color={doneCount === tasks.length ? 'success' : 'textCaption'}>
          {doneCount} of {tasks.length}
        </AppText>
      </View>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: spacing.tiny },
  title: { flex: 1 },
});

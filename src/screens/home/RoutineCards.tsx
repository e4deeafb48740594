import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Collapsible } from '../../components/Collapsible';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { AddStepButton } from '../../containers/plan/AddStepButton';
import { RoutineChecklist } from '../../containers/tasks/RoutineChecklist';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import {
  selectDoneCount,
  selectHabit,
  selectIsRoutineDone,
  selectIsRoutineOptional,
  selectRoutineTasks,
} from '../../store/plans/selectors';
import type { RootState } from '../../store/types';
import type { CalendarDate } from '../../utils/calendar';
import { formatCount } from '../../utils/text';

const ROUTINES = {
  morning: { title: 'Morning', dueTitle: 'This morning', icon: Sunrise, color: 'gold' },
  night: { title: 'Night', dueTitle: 'Tonight', icon: Moon, color: 'night' },
} as const;

export type RoutineSlot = keyof typeof ROUTINES;

interface RoutineProps {
  date: CalendarDate;
  slot: RoutineSlot;
}

function selectRoutineLength(state: RootState, { date, slot }: RoutineProps): string {
  const tasks = selectRoutineTasks(state, date, slot);
  const seconds = tasks.reduce((sum, task) => sum + (selectHabit(state, task)?.seconds ?? 0), 0);
  return `${formatCount(tasks.length, 'step')} · ${Math.max(1, Math.ceil(seconds / 60))} min`;
}

function RoutineAction({ date, slot }: RoutineProps): ReactElement {
  const navigation = useNavigation();
  const isDone = useAppSelector((state) => selectIsRoutineDone(state, date, slot));
  if (isDone) {
    return <Notice icon={CircleCheck} tone="success" message={`${ROUTINES[slot].title} done.`} />;
  }
  return (
    <Button
      icon={Play}
      label="Guide me through it"
      onPress={() => navigation.navigate('GuidedRoutine', { date, slot })}
      style={styles.guideButton}
    />
  );
}

export function LeadRoutineCard({ date, slot }: RoutineProps): ReactElement {
  const { title, dueTitle, icon, color } = ROUTINES[slot];
  const isToday = useAppSelector(selectMemberDate) === date;
  const length = useAppSelector((state) => selectRoutineLength(state, { date, slot }));
  return (
    <Card isLead style={styles.leadCard}>
      <View style={styles.header}>
        <Icon source={icon} color={color} size={22} />
        <AppText variant="section" role="heading" style={styles.title}>
          {isToday ? dueTitle : title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {length}
        </AppText>
      </View>
      <RoutineChecklist date={date} slot={slot} />
      {isToday && <RoutineAction date={date} slot={slot} />}
      {isToday && <AddStepButton slot={slot} />}
    </Card>
  );
}

export function FoldedRoutineCard({ date, slot }: RoutineProps): ReactElement {
  const { title, icon, color } = ROUTINES[slot];
  const [isExpanded, setIsExpanded] = useState(false);
  const tasks = useAppSelector((state) => selectRoutineTasks(state, date, slot));
  const doneCount = useAppSelector((state) => selectDoneCount(state, tasks));
  const isOptional = useAppSelector((state) => selectIsRoutineOptional(state, date, slot));
  const isToday = useAppSelector(selectMemberDate) === date;
  const status = isOptional && doneCount === 0 ? 'Optional' : `${doneCount} of ${tasks.length}`;
  return (
    <Card style={styles.foldedCard}>
      <Touchable
        aria-label={`${title} routine, ${status}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.header, styles.foldedHeader]}
      >
        <Icon source={icon} color={color} size={22} />
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <Tag label={status} tone={doneCount === tasks.length ? 'success' : 'neutral'} />
        <Chevron isExpanded={isExpanded} />
      </Touchable>
      <Collapsible isExpanded={isExpanded}>
        <View style={styles.foldedContent}>
          <RoutineChecklist date={date} slot={slot} />
          {isToday && <RoutineAction date={date} slot={slot} />}
          {isToday && <AddStepButton slot={slot} />}
        </View>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  leadCard: { gap: spacing.small },
  foldedCard: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  foldedHeader: { minHeight: sizes.button, paddingHorizontal: spacing.card },
  foldedContent: { gap: spacing.small, padding: spacing.card, paddingTop: 0 },
  title: { flex: 1 },
  guideButton: { minHeight: 48 },
});

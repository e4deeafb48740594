import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { spacing } from '../../config/theme';
import { RoutineChecklist } from '../../containers/tasks/RoutineChecklist';
import { selectTimeZone } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectDayStart, selectMemberDate } from '../../store/plans/clock';
import { selectRoutineTasks } from '../../store/plans/selectors';
import { getMemberDate } from '../../utils/memberDay';

const TITLES = { morning: 'Morning routine', night: 'Night routine' };

interface RoutineCardProps {
  slot: keyof typeof TITLES;
  askedAt: string;
}

/** Today's routine, to tick. It is hidden once the day that it was asked about has ended. */
export function RoutineCard({ slot, askedAt }: RoutineCardProps): ReactElement | null {
  const today = useAppSelector(selectMemberDate);
  const timeZone = useAppSelector(selectTimeZone);
  const dayStart = useAppSelector(selectDayStart);
  const hasTasks = useAppSelector((state) => selectRoutineTasks(state, today, slot).length > 0);
  if (!hasTasks || getMemberDate(askedAt, timeZone, dayStart) !== today) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="strong" role="heading">
        {TITLES[slot]}
      </AppText>
      <RoutineChecklist date={today} slot={slot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap, paddingBottom: spacing.tiny },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { typography } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectDoneCount, selectPlan, selectTasksOfDay } from '../../store/plans/selectors';
import { getWeekIndex, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { SummaryCard } from './SummaryCard';

export function DayCard({ day }: { day: number }): ReactElement {
  const weekIndex = getWeekIndex(day);
  const focus = useAppSelector((state) => selectPlan(state)?.weeks[weekIndex - 1]?.focus);
  const tasks = useAppSelector((state) => selectTasksOfDay(state, day));
  const doneCount = useAppSelector((state) => selectDoneCount(state, tasks));
  return (
    <SummaryCard
      overline={`Week ${weekIndex} · ${focus}`}
      total={{ doneCount, totalCount: tasks.length }}
    >
      Day {day}
      <AppText variant="strong" color="textSecondary" style={styles.suffix}>
        {` of ${PLAN_DAY_COUNT}`}
      </AppText>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // On a phone, nested text with a smaller line height would shrink the whole line.
  suffix: { letterSpacing: 0, lineHeight: typography.display.lineHeight },
});

import type { ReactElement } from 'react';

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
      headline={`Day ${day}`}
      suffix={`of ${PLAN_DAY_COUNT}`}
    />
  );
}

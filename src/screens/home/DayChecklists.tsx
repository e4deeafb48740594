import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectTasksOfDay } from '../../store/plans/selectors';
import { RoutineCard } from './RoutineCard';
import { YogaCard } from './YogaCard';

interface DayChecklistsProps {
  day: number;
  isToday: boolean;
}

export function DayChecklists({ day, isToday }: DayChecklistsProps): ReactElement {
  const tasks = useAppSelector((state) => selectTasksOfDay(state, day));
  const yogaTask = tasks.find((task) => task.kind === 'yoga');
  return (
    <>
      <RoutineCard slot="morning" tasks={tasks.filter((task) => task.slot === 'morning')} />
      {yogaTask && <YogaCard key={yogaTask.id} task={yogaTask} isToday={isToday} />}
      <RoutineCard slot="night" tasks={tasks.filter((task) => task.slot === 'night')} />
    </>
  );
}

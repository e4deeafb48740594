import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectRoutineTasks } from '../../store/plans/selectors';
import type { CalendarDate } from '../../utils/calendar';
import type { Slot } from '../../utils/dayTotals';
import { TaskRow } from './TaskRow';

interface RoutineChecklistProps {
  date: CalendarDate;
  slot: Slot;
}

/** The rows of one routine, in their order of use. */
export function RoutineChecklist({ date, slot }: RoutineChecklistProps): ReactElement {
  const tasks = useAppSelector((state) => selectRoutineTasks(state, date, slot));
  return (
    <View>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </View>
  );
}

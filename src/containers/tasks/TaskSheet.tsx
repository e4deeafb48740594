import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { InfoCard } from '../../components/InfoCard';
import { Sheet } from '../../components/Sheet';
import type { DatedTask } from '../../utils/routines';
import { TaskOptions } from '../plan/TaskOptions';
import { useTaskContent } from './useTaskContent';

interface TaskSheetProps {
  task: DatedTask;
  onClose(): void;
}

export function TaskSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { title, how, why } = useTaskContent(task);
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {how ? <InfoCard icon={Hand} title="How" message={how} /> : null}
      {why ? <InfoCard icon={Sparkles} tone="gold" title="Why" message={why} /> : null}
      <TaskOptions task={task} onDone={onClose} />
    </Sheet>
  );
}

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import type { Task } from '../../types/api';
import { EXERCISES } from '../../utils/exercises';
import { ChoiceRow } from './ChoiceRow';
import { useChangePlan } from './useChangePlan';

/** Each day keeps one exercise, so it can be swapped but not removed. */
export function ExerciseOptions({ task, onDone }: { task: Task; onDone(): void }): ReactElement {
  const changePlan = useChangePlan();
  const isPremium = useAppSelector(selectIsPremium);
  const [isChoosing, setIsChoosing] = useState(false);
  const { exerciseId } = task;
  if (!isChoosing || exerciseId === null) {
    return (
      <Button
        label="Swap"
        variant="secondary"
        icon={ArrowLeftRight}
        onPress={() => setIsChoosing(true)}
      />
    );
  }
  return (
    <>
      {EXERCISES.filter(({ id, premium }) => id !== exerciseId && (isPremium || !premium)).map(
        ({ id, title, benefit }) => (
          <ChoiceRow
            key={id}
            title={title}
            hint={benefit}
            productType={null}
            icon={ArrowLeftRight}
            onPress={() => {
              onDone();
              changePlan(
                { type: 'swap_exercise', exerciseId, replacementId: id },
                `${title} takes its place from today.`,
              );
            }}
          />
        ),
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import type { PlanChangeFields } from '../../store/planChanges/thunks';
import { selectIsTaskDone } from '../../store/plans/selectors';
import type { Habit, Plan, Task } from '../../types/api';
import { canDropTask, getRole, isTreatment } from '../../utils/routineEdits';
import { listReplacements } from '../../utils/stepChoices';
import { ChoiceRow } from './ChoiceRow';
import { describeAddition, PATCH_TEST_MESSAGES } from './messages';
import { ReactionButton } from './ReactionButton';
import { useChangePlan } from './useChangePlan';

type Option = 'swap' | 'product' | 'remove';

const OPTIONS = [
  { value: 'swap', label: 'Swap' },
  { value: 'product', label: 'Use my product' },
  { value: 'remove', label: 'Remove' },
] as const;

interface StepOptionsProps {
  plan: Plan;
  task: Task;
  slot: 'morning' | 'night';
  onDone(): void;
}

export function StepOptions({ plan, task, slot, onDone }: StepOptionsProps): ReactElement {
  const navigation = useNavigation();
  const changePlan = useChangePlan();
  const isDone = useAppSelector((state) => selectIsTaskDone(state, task.id));
  const [option, setOption] = useState<Option | null>(null);
  const { stepId } = task;
  const role = getRole(plan.habits, task);
  const routine = plan.tasks.filter((other) => other.day === task.day && other.slot === slot);
  const choices = listReplacements(plan, routine, task).filter(
    (habit) => option === (habit.productId === null ? 'swap' : 'product'),
  );

  function submit(fields: PlanChangeFields, message: string): void {
    onDone();
    changePlan(fields, message);
  }

  function swap(habit: Habit): void {
    submit({ type: 'swap_step', slot, stepId, habitId: habit.id }, describeAddition(habit));
  }

  function openShelf(): void {
    onDone();
    navigation.navigate('Shelf');
  }

  return (
    <>
      <AppText variant="label" color="textCaption" role="heading">
        Make it yours
      </AppText>
      <View role="radiogroup" aria-label="Change this step" style={styles.options}>
        {OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={option === value}
            onPress={() => setOption(value)}
          />
        ))}
      </View>
      {choices.map((habit) => (
        <ChoiceRow key={habit.id} {...habit} icon={ArrowLeftRight} onPress={() => swap(habit)} />
      ))}
      {option === 'swap' && choices.length === 0 && (
        <Notice message="We have nothing else that suits you here. You can use your own product, or remove the step." />
      )}
      {option === 'product' && (
        <>
          {choices.length === 0 && (
            <Notice message="Add the product to your shelf, and your routine will show it by name." />
          )}
          <Button label="Open my shelf" variant="secondary" onPress={openShelf} />
        </>
      )}
      {option === 'remove' &&
        (canDropTask(plan.habits, routine, task) ? (
          <Button
            label={isDone ? 'Remove from tomorrow' : 'Remove from today'}
            variant="danger"
            onPress={() =>
              submit(
                { type: 'remove_step', slot, stepId },
                'Removed. You can put it back with Add a step.',
              )
            }
          />
        ) : (
          <Notice message="A routine keeps at least two steps. Add another first, or swap this one." />
        ))}
      {option === null && role === 'patch_test' && (
        <Button
          label="I already use it, and it suits me"
          variant="secondary"
          onPress={() =>
            submit({ type: 'answer_patch_test', stepId, isCalm: true }, PATCH_TEST_MESSAGES.calm)
          }
        />
      )}
      {option === null && isTreatment(role) && <ReactionButton stepId={stepId} onDone={onDone} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});

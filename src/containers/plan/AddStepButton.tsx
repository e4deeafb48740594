import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsLightDay,
  selectRunningPlan,
  selectStinging,
} from '../../store/planChanges/selectors';
import type { PlanChangeFields } from '../../store/planChanges/thunks';
import { selectDayNumber, selectIsDoneLookup } from '../../store/plans/selectors';
import type { Plan } from '../../types/api';
import { findDisplacedTask, listAdditions, MAX_STEP_TITLE_LENGTH } from '../../utils/stepChoices';
import { ChoiceRow } from './ChoiceRow';
import { describeAddition } from './messages';
import { useChangePlan } from './useChangePlan';

type Slot = 'morning' | 'night';

interface StepPickerProps {
  plan: Plan;
  slot: Slot;
  title: string;
  onChangeTitle(title: string): void;
  onSubmit(fields: PlanChangeFields, message: string): void;
}

function StepPicker({ plan, slot, title, onChangeTitle, onSubmit }: StepPickerProps): ReactElement {
  const dayNumber = useAppSelector(selectDayNumber);
  const isDone = useAppSelector(selectIsDoneLookup);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const routine = plan.tasks.filter((task) => task.day === dayNumber && task.slot === slot);
  const displacedTask = findDisplacedTask(plan, routine, isDone);
  const additions = listAdditions(plan, routine);
  const trimmedTitle = title.trim();

  function addCustomStep(): void {
    setIsSubmitted(true);
    if (trimmedTitle !== '') {
      onSubmit({ type: 'add_custom_step', slot, title: trimmedTitle }, 'Your step is added.');
    }
  }

  if (displacedTask === 'full') {
    return <Notice message="A routine holds five steps. Remove one to make room for another." />;
  }
  return (
    <>
      {displacedTask && (
        <Notice
          message={`A routine holds five steps, so a new one replaces “${displacedTask.title}”${
            isDone(displacedTask.id) ? ' from tomorrow' : ''
          }.`}
        />
      )}
      <TextField
        label="Your own step"
        placeholder="Such as floss, or take off make-up"
        hint="For a product, use My shelf, where we check its ingredients."
        error={isSubmitted && trimmedTitle === '' ? 'Give your step a name.' : undefined}
        value={title}
        maxLength={MAX_STEP_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={onChangeTitle}
        onSubmitEditing={addCustomStep}
      />
      <Button label="Add my step" onPress={addCustomStep} />
      {additions.length > 0 && (
        <AppText variant="label" color="textCaption" role="heading">
          Or choose one
        </AppText>
      )}
      {additions.map((habit) => (
        <ChoiceRow
          key={habit.id}
          {...habit}
          icon={Plus}
          onPress={() =>
            onSubmit(
              { type: 'add_step', slot, stepId: habit.stepId, habitId: habit.id },
              describeAddition(habit),
            )
          }
        />
      ))}
    </>
  );
}

/** Adds a step to a routine from today. A day of basics takes none. */
export function AddStepButton({ slot }: { slot: Slot }): ReactElement | null {
  const changePlan = useChangePlan();
  const plan = useAppSelector(selectRunningPlan);
  const isBasicsDay = useAppSelector(
    (state) => selectIsLightDay(state) || selectStinging(state) !== null,
  );
  const [isOpen, setIsOpen] = useState(false);
  // Kept here, so that closing the sheet loses nothing that was typed.
  const [title, setTitle] = useState('');
  if (!plan || isBasicsDay) {
    return null;
  }

  function submit(fields: PlanChangeFields, message: string): void {
    setIsOpen(false);
    setTitle('');
    changePlan(fields, message);
  }

  return (
    <>
      <Button label="Add a step" variant="text" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isVisible title={`Add a ${slot} step`} onClose={() => setIsOpen(false)}>
          <StepPicker
            plan={plan}
            slot={slot}
            title={title}
            onChangeTitle={setTitle}
            onSubmit={submit}
          />
        </Sheet>
      )}
    </>
  );
}

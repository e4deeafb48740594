import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormHeading } from '../../components/forms/FormHeading';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { FormStatus } from '../../containers/FormStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { refuseAge } from '../../store/accounts/ageThunks';
import { selectCurrentYear } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pullProfile, updateProfile } from '../../store/session/profileThunks';
import { selectUser } from '../../store/session/slice';
import { signOut } from '../../store/session/thunks';
import { toastShown } from '../../store/toast/slice';
import { isOldEnough } from '../../utils/accountRules';
import { ApiError } from '../../utils/ApiError';
import { AgeFields } from './AgeFields';
import { BirthYearDialog } from './BirthYearDialog';
import { ProfileFields } from './ProfileFields';
import {
  createProfileValues,
  getEditableFields,
  PROFILE_FIELD_MESSAGES,
  type ProfileValues,
} from './profileValues';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const currentYear = useAppSelector(selectCurrentYear);
  const [yearToConfirm, setYearToConfirm] = useState<number | null>(null);
  const form = useForm({ defaultValues: createProfileValues(user) });
  const signOutAction = useAsyncAction(() => dispatch(signOut()));

  async function saveProfile(values: ProfileValues): Promise<void> {
    const birthYear = Number(values.birthYear);
    if (!isOldEnough(birthYear, currentYear, values.hasHadBirthday === 'yes')) {
      return dispatch(refuseAge(birthYear));
    }
    try {
      await dispatch(updateProfile({ ...getEditableFields(values), birthYear }));
    } catch (saveError) {
      if (!(saveError instanceof ApiError && saveError.fieldErrors.birthYear === 'immutable')) {
        throw saveError;
      }
      await dispatch(pullProfile());
      const message = "Your profile was already set up on another phone, so we've kept that one.";
      dispatch(toastShown({ tone: 'success', message }));
    }
  }
  const { submit, isPending, error } = useFormSubmission(form, saveProfile, PROFILE_FIELD_MESSAGES);
  const askToConfirm = form.handleSubmit(({ birthYear }) => setYearToConfirm(Number(birthYear)));

  function confirmYear(): void {
    setYearToConfirm(null);
    void submit();
  }

  return (
    <ScrollScreen
      header={
        <StackHeader>
          <Chip label="Sign out" isDisabled={isPending} onPress={signOutAction.run} />
        </StackHeader>
      }
    >
      <FormHeading title="Make it yours" message="A few details, so your plan fits you." />
      <ProfileFields
        control={form.control}
        ageFields={<AgeFields control={form.control} currentYear={currentYear} />}
      />
      <FormStatus error={error} />
      <Button label="Continue" isLoading={isPending} onPress={() => askToConfirm()} />
      {yearToConfirm !== null && (
        <BirthYearDialog
          birthYear={yearToConfirm}
          currentYear={currentYear}
          onConfirm={confirmYear}
          onCancel={() => setYearToConfirm(null)}
        />
      )}
    </ScrollScreen>
  );
}

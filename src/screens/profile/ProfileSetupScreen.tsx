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
import { selectToday } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProfile } from '../../store/session/profileThunks';
import { selectUser } from '../../store/session/slice';
import { signOut } from '../../store/session/thunks';
import { isOldEnough } from '../../utils/accountRules';
import { AgeFields } from './AgeFields';
import { ProfileFields } from './ProfileFields';
import {
  createProfileValues,
  getEditableFields,
  PROFILE_FIELD_MESSAGES,
  type ProfileValues,
} from './profileValues';
import { UnderageDialog } from './UnderageDialog';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const currentYear = Number(useAppSelector(selectToday).slice(0, 4));
  const [isUnderage, setIsUnderage] = useState(false);
  const form = useForm({ defaultValues: createProfileValues(user) });
  const signOutAction = useAsyncAction(() => dispatch(signOut()));

  async function saveProfile(values: ProfileValues): Promise<void> {
    const birthYear = Number(values.birthYear);
    if (isOldEnough(birthYear, currentYear, values.hasHadBirthday === 'yes')) {
      await dispatch(updateProfile({ ...getEditableFields(values), birthYear }));
    } else {
      setIsUnderage(true);
    }
  }
  const { submit, isPending, error } = useFormSubmission(form, saveProfile, PROFILE_FIELD_MESSAGES);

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
      <Button label="Continue" isLoading={isPending} onPress={submit} />
      <UnderageDialog isVisible={isUnderage} onClose={() => setIsUnderage(false)} />
    </ScrollScreen>
  );
}

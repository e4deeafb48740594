import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { DiscardChangesDialog } from '../../containers/DiscardChangesDialog';
import { FormStatus } from '../../containers/FormStatus';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProfile } from '../../store/session/profileThunks';
import { selectUser } from '../../store/session/slice';
import { toastShown } from '../../store/toast/slice';
import { ProfileFields } from './ProfileFields';
import { createProfileValues, getChangedFields, PROFILE_FIELD_MESSAGES } from './profileValues';

export function EditProfileScreen({ navigation }: StackScreenProps<'EditProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [initialValues] = useState(() => createProfileValues(user));
  const form = useForm({ defaultValues: initialValues });
  const [isSaved, setIsSaved] = useState(false);
  const { submit, isPending, error } = useFormSubmission(
    form,
    async (values) => {
      await dispatch(updateProfile(getChangedFields(values, initialValues)));
      dispatch(toastShown({ tone: 'success', message: 'Profile saved.' }));
      setIsSaved(true);
    },
    PROFILE_FIELD_MESSAGES,
  );

  // Leaves after the render that lifts the discard guard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScrollScreen header={<StackHeader title="Edit profile" onBack={navigation.goBack} />}>
      <ProfileFields
        control={form.control}
        ageFields={
          <Notice
            icon={Lock}
            message={`Born in ${form.getValues('birthYear')}. This can't be changed.`}
          />
        }
      />
      <FormStatus error={error} />
      <Button label="Save changes" isLoading={isPending} onPress={submit} />
      <DiscardChangesDialog
        hasChanges={form.formState.isDirty && !isSaved}
        message="Your profile will stay as it was."
      />
    </ScrollScreen>
  );
}

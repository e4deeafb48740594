import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { CodeField } from '../../components/forms/CodeField';
import { FormHeading } from '../../components/forms/FormHeading';
import { PasswordField } from '../../components/forms/PasswordField';
import LIMITS from '../../config/accountLimits.generated.json';
import { CODE_ENTRY_ERROR_MESSAGES, CODE_FIELD_MESSAGES } from '../../containers/codes/messages';
import { FormStatus } from '../../containers/FormStatus';
import { OwnershipStep } from '../../containers/OwnershipStep';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { resetPassword, type PasswordReset } from '../../store/accounts/thunks';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toast/slice';
import type { AddressClaim } from '../../types/api';
import { getErrorCode } from '../../utils/ApiError';

interface CodeStepProps {
  email: string;
  actions: ReactNode;
}

export function CodeStep({ email, actions }: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const [unprovenReset, setUnprovenReset] = useState<PasswordReset | null>(null);

  async function saveReset(reset: PasswordReset, claim?: AddressClaim): Promise<void> {
    try {
      await dispatch(resetPassword(reset, claim));
      dispatch(toastShown({ tone: 'success', message: 'Your new password is saved.' }));
    } catch (resetError) {
      if (getErrorCode(resetError) !== 'ownership_proof_required') {
        throw resetError;
      }
      setUnprovenReset(reset);
    }
  }
  const { submit, isPending, error } = useFormSubmission(
    form,
    (values) => saveReset({ email, ...values }),
    CODE_FIELD_MESSAGES,
  );

  if (unprovenReset) {
    return (
      <OwnershipStep initialMethod="profile" onClaim={(claim) => saveReset(unprovenReset, claim)}>
        <Button variant="text" label="Back to the code" onPress={() => setUnprovenReset(null)} />
      </OwnershipStep>
    );
  }
  return (
    <>
      <FormHeading
        icon={MailCheck}
        title="Check your email"
        message={`If ${email} has an account, we've sent it a code that works for ${LIMITS.codeLifetimeMinutes} minutes.`}
      />
      <CodeField control={form.control} name="code" />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <FormStatus error={error} messages={CODE_ENTRY_ERROR_MESSAGES} />
      <Button label="Save and sign in" isLoading={isPending} onPress={submit} />
      {actions}
    </>
  );
}

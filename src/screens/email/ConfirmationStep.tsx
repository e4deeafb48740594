import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { CodeField } from '../../components/forms/CodeField';
import { FormHeading } from '../../components/forms/FormHeading';
import LIMITS from '../../config/accountLimits.generated.json';
import { CODE_ENTRY_ERROR_MESSAGES, CODE_FIELD_MESSAGES } from '../../containers/codes/messages';
import { FormStatus } from '../../containers/FormStatus';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { confirmEmail } from '../../store/accounts/codeThunks';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toast/slice';

const ERROR_MESSAGES = {
  ...CODE_ENTRY_ERROR_MESSAGES,
  email_taken: 'Another Aglow account has that email. Use a different one.',
};

interface ConfirmationStepProps {
  email: string;
  actions: ReactNode;
  onConfirmed(): void;
}

export function ConfirmationStep({
  email,
  actions,
  onConfirmed,
}: ConfirmationStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { code: '' } });
  const { submit, isPending, error } = useFormSubmission(
    form,
    async ({ code }) => {
      await dispatch(confirmEmail(email, code));
      dispatch(toastShown({ tone: 'success', message: 'Your email is confirmed.' }));
      onConfirmed();
    },
    CODE_FIELD_MESSAGES,
  );
  return (
    <>
      <FormHeading
        icon={MailCheck}
        title="Check your email"
        message={`Enter the code that we sent to ${email}. It works for ${LIMITS.codeLifetimeMinutes} minutes.`}
      />
      <CodeField control={form.control} name="code" onSubmitEditing={submit} />
      <FormStatus error={error} messages={ERROR_MESSAGES} />
      <Button label="Confirm email" isLoading={isPending} onPress={submit} />
      {actions}
    </>
  );
}

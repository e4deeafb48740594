import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/forms/EmailField';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormStatus } from '../../containers/FormStatus';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { requestResetCode } from '../../store/accounts/thunks';
import { useAppDispatch } from '../../store/hooks';
import { INVALID_EMAIL_MESSAGE } from '../../utils/accountRules';
import { CODE_ERROR_MESSAGES } from './messages';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const { submit, isPending, error } = useFormSubmission(
    form,
    async ({ email }) => {
      await dispatch(requestResetCode(email));
      onCodeSent(email.trim());
    },
    { email: { invalid: INVALID_EMAIL_MESSAGE } },
  );
  return (
    <>
      <FormHeading
        icon={KeyRound}
        title="Reset your password"
        message="We'll email you a code to set a new one."
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormStatus error={error} messages={CODE_ERROR_MESSAGES} />
      <Button label="Send code" isLoading={isPending} onPress={submit} />
    </>
  );
}

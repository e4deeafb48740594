import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { FormHeading } from '../../components/forms/FormHeading';
import { PasswordField } from '../../components/forms/PasswordField';
import LIMITS from '../../config/accountLimits.generated.json';
import { fonts } from '../../config/theme';
import { FormStatus } from '../../containers/FormStatus';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { resetPassword } from '../../store/accounts/thunks';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toast/slice';
import { extractDigits, validateCode } from '../../utils/accountRules';
import { CODE_ERROR_MESSAGES } from './messages';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const { submit, isPending, error } = useFormSubmission(
    form,
    async (values) => {
      await dispatch(resetPassword({ email, ...values }));
      dispatch(toastShown({ tone: 'success', message: 'Your new password is saved.' }));
    },
    { code: { incorrect: "That code isn't right, or it has expired." } },
  );
  return (
    <>
      <FormHeading
        icon={MailCheck}
        title="Check your email"
        message={`If ${email} has an account, we've sent it a code that works for ${LIMITS.codeLifetimeMinutes} minutes.`}
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        validate={validateCode}
        // `maxLength` would cut a pasted "123 456" before its space is removed.
        sanitize={(text) => extractDigits(text).slice(0, LIMITS.codeLength)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <FormStatus error={error} messages={CODE_ERROR_MESSAGES} />
      <Button label="Save and sign in" isLoading={isPending} onPress={submit} />
      <View>
        <ResendButton email={email} />
        <Button variant="text" label="Use a different email" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
});

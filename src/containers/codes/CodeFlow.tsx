import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/forms/EmailField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLoadedData } from '../../hooks/useLoadedData';
import type { CodePurpose, CodeRequest } from '../../services/accountStorage';
import { ensureCodeRequested, getOpenCodeRequest } from '../../store/accounts/codeThunks';
import { useAppDispatch } from '../../store/hooks';
import { INVALID_EMAIL_MESSAGE, normaliseEmail } from '../../utils/accountRules';
import { FormStatus } from '../FormStatus';
import { CODE_ERROR_MESSAGES } from './messages';
import { ResendButton } from './ResendButton';

interface CodeFlowProps {
  purpose: CodePurpose;
  initialEmail: string;
  /** The heading above the email field. */
  heading: ReactNode;
  /** Renders the form that takes the code. `actions` resend it or return to the email. */
  renderCodeStep(email: string, actions: ReactNode): ReactElement;
  /** Whether to open on the code of an earlier request that is still valid. */
  shouldResume(request: CodeRequest): boolean;
}

/** Asks for an email, has a code mailed to it, then asks for the code. */
export function CodeFlow({
  purpose,
  initialEmail,
  heading,
  renderCodeStep,
  shouldResume,
}: CodeFlowProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const openRequest = useLoadedData(
    useCallback(() => dispatch(getOpenCodeRequest(purpose)), [dispatch, purpose]),
  );
  // Undefined until the member picks a step; null is the email step.
  const [chosenRequest, setChosenRequest] = useState<CodeRequest | null>();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const { submit, isPending, error } = useFormSubmission(
    form,
    async ({ email }) => setChosenRequest(await dispatch(ensureCodeRequested(purpose, email))),
    { email: { invalid: INVALID_EMAIL_MESSAGE } },
  );
  const enterExistingCode = form.handleSubmit(({ email }) =>
    setChosenRequest({ purpose, email: normaliseEmail(email), sentAt: 0 }),
  );

  if (openRequest.data === undefined && openRequest.error === undefined) {
    return null;
  }
  const resumedRequest = openRequest.data && shouldResume(openRequest.data) && openRequest.data;
  const request = chosenRequest === undefined ? resumedRequest : chosenRequest;
  if (request) {
    const showEmailStep = (): void => {
      form.reset({ email: request.email });
      setChosenRequest(null);
    };
    return renderCodeStep(
      request.email,
      <View>
        <ResendButton request={request} />
        <Button variant="text" label="Use a different email" onPress={showEmailStep} />
      </View>,
    );
  }
  return (
    <>
      {heading}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormStatus error={error} messages={CODE_ERROR_MESSAGES} />
      <Button label="Send code" isLoading={isPending} onPress={submit} />
      <Button variant="text" label="I already have a code" onPress={() => enterExistingCode()} />
    </>
  );
}

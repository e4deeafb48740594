import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CodeRequest } from '../../services/accountStorage';
import { requestNewCode } from '../../store/accounts/codeThunks';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toast/slice';
import { describeError } from '../../utils/errorMessages';
import { CODE_ERROR_MESSAGES } from './messages';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_MS = 60_000;

export function ResendButton({ request }: { request: CodeRequest }): ReactElement {
  const dispatch = useAppDispatch();
  const [sentAt, setSentAt] = useState(request.sentAt);
  const remainingSeconds = useCountdown(sentAt + RESEND_DELAY_MS);
  const { run, isPending } = useAsyncAction(async () => {
    try {
      setSentAt((await dispatch(requestNewCode(request.purpose, request.email))).sentAt);
      dispatch(toastShown({ tone: 'success', message: 'A new code is on its way.' }));
    } catch (error) {
      dispatch(toastShown({ tone: 'error', message: describeError(error, CODE_ERROR_MESSAGES) }));
    }
  });
  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      isDisabled={remainingSeconds > 0}
      isLoading={isPending}
      onPress={run}
    />
  );
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '../components/Notice';
import { selectIsOnline } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';
import { getErrorCode } from '../utils/ApiError';
import { describeError, OFFLINE_MESSAGE } from '../utils/errorMessages';

interface FormStatusProps {
  error: unknown;
  /** The member's words for error codes, as `describeError` takes them. */
  messages?: Record<string, string>;
}

/** Says why a form could not be sent, or that the phone is offline. */
export function FormStatus({ error, messages }: FormStatusProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (error) {
    const icon = getErrorCode(error) === 'offline' ? WifiOff : undefined;
    return <Notice tone="error" icon={icon} message={describeError(error, messages)} />;
  }
  return isOnline ? null : <Notice icon={WifiOff} message={OFFLINE_MESSAGE} />;
}

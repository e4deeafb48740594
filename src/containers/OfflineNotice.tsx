import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '../components/Notice';
import { selectIsOnline } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';

/** Shows `message` while the phone is offline. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : <Notice icon={WifiOff} message={message} />;
}

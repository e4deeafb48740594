import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectHasSyncFailed } from '../../store/sync/slice';
import { formatCount } from '../../utils/text';

/** Stays silent during a sync that works, so that a tick never moves the list. */
export function SyncStatus(): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(selectHasSyncFailed);
  const tickCount = useAppSelector((state) => Object.keys(state.outbox.ticksByTaskId).length);
  const waiting = `${formatCount(tickCount, 'tick')} waiting to sync.`;
  if (!isOnline) {
    const status = tickCount > 0 ? waiting : 'Ticks will sync later.';
    return <Notice icon={WifiOff} message={`You're offline. ${status}`} />;
  }
  return hasFailed && tickCount > 0 ? (
    <Notice icon={CloudUpload} message={`Saved on this phone. ${waiting}`} />
  ) : null;
}

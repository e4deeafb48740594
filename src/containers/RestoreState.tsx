import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { Spinner } from '../components/Spinner';
import { StateView } from '../components/StateView';
import { selectIsOnline } from '../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasSyncFailed, syncRequested } from '../store/sync/slice';

/** Stands in for a tab's content until the member's history has been downloaded once. */
export function RestoreState(): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(selectHasSyncFailed);

  if (!isOnline) {
    return (
      <StateView
        icon={WifiOff}
        tone="gold"
        title="You're offline"
        message="Connect once to bring your plan and scans to this phone. After that, they work offline."
      />
    );
  }
  if (hasFailed) {
    return (
      <StateView
        icon={CloudAlert}
        tone="gold"
        title="We couldn't reach Aglow"
        message="Your plan and scans are safe. We'll keep trying."
      >
        <Button label="Try again" onPress={() => dispatch(syncRequested())} />
      </StateView>
    );
  }
  return (
    <StateView
      illustration={<Spinner size="large" />}
      title="Getting things ready"
      message="This only takes a moment."
    />
  );
}

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsAppLockEnabled } from '../../store/appLock/slice';
import { disableAppLock, enableAppLock } from '../../store/appLock/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function AppLockRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const { run, error } = useAsyncAction((isOn: boolean) =>
    dispatch(isOn ? enableAppLock() : disableAppLock()),
  );
  return (
    <SwitchRow
      label="App lock"
      description={
        error
          ? "That didn't work. Please try again"
          : 'Open Aglow with your face, fingerprint or passcode'
      }
      icon={LockKeyhole}
      isOn={isEnabled}
      onChange={run}
    />
  );
}

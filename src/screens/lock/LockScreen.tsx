import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useRef, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { unlockApp } from '../../store/appLock/thunks';
import { selectIsInForeground } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector(selectIsInForeground);
  const { run: runUnlock, isPending, error } = useAsyncAction(() => dispatch(unlockApp()));
  const hasPrompted = useRef(false);

  // Only once: closing the system prompt is itself a return to the foreground.
  useEffect(() => {
    if (isInForeground && !hasPrompted.current) {
      hasPrompted.current = true;
      void runUnlock();
    }
  }, [isInForeground, runUnlock]);

  return (
    <ScrollScreen>
      <StateView
        icon={LockKeyhole}
        title="Aglow is locked"
        message={
          error
            ? "That didn't work. Try again, or lock and unlock your phone first."
            : "Use your face, fingerprint or phone's passcode to open it."
        }
      >
        <Button label="Unlock" isLoading={isPending} onPress={() => runUnlock()} />
      </StateView>
    </ScrollScreen>
  );
}

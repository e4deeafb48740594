import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OverlaysHiddenContext } from '../../components/Overlay';
import { useDevice } from '../../hooks/useDevice';
import { selectIsAppLocked, selectIsAppLockEnabled } from '../../store/appLock/slice';
import { useAppSelector } from '../../store/hooks';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so typed text is kept. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { appLock } = useDevice();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const isLocked = useAppSelector(selectIsAppLocked);

  useEffect(() => appLock.setContentHiddenInTaskSwitcher(isEnabled), [appLock, isEnabled]);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <OverlaysHiddenContext.Provider value={isLocked}>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </OverlaysHiddenContext.Provider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

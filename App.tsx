import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { colors } from './src/config/theme';
import { ToastHost } from './src/containers/ToastHost';
import type { DeviceAdapters } from './src/device/types';
import { DeviceContext } from './src/hooks/useDevice';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppLockGate } from './src/screens/lock/AppLockGate';
import { createServices } from './src/services';
import type { ApiConnection } from './src/services/api/clients';
import { createStore } from './src/store';
import { startApp } from './src/store/startApp';

interface AppProps {
  device: DeviceAdapters;
  connection: ApiConnection;
}

export function App({ device, connection }: AppProps): ReactElement {
  const [store] = useState(() => createStore(createServices(device, connection)));
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <DeviceContext.Provider value={device}>
        <Provider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary>
                <AppLockGate>
                  <RootNavigator />
                </AppLockGate>
              </ErrorBoundary>
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </Provider>
      </DeviceContext.Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

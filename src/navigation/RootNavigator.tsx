import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FailureScreen } from '../components/FailureScreen';
import { Screen } from '../components/Screen';
import { colors } from '../config/theme';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ExercisePlayerScreen } from '../screens/exercisePlayer/ExercisePlayerScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/session/slice';
import { restoreSession } from '../store/session/thunks';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);

  if (status === 'starting') {
    return <Screen />;
  }
  if (status === 'startFailed') {
    return (
      <FailureScreen
        message="Aglow couldn't open its data on this phone. Check that you have free storage."
        onRetry={() => dispatch(restoreSession())}
      />
    );
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'signedOut' && (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={Screen} />
          </Stack.Group>
        )}

        {status === 'signedIn' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="ExercisePlayer" component={ExercisePlayerScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

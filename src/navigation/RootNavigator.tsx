import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FailureScreen } from '../components/FailureScreen';
import { Screen } from '../components/Screen';
import { colors } from '../config/theme';
import { AnalysingScreen } from '../screens/analysing/AnalysingScreen';
import { CareProfileScreen } from '../screens/careProfile/CareProfileScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { EmailScreen } from '../screens/email/EmailScreen';
import { ExercisePlayerScreen } from '../screens/exercisePlayer/ExercisePlayerScreen';
import { GuidedRoutineScreen } from '../screens/guidedRoutine/GuidedRoutineScreen';
import { PasswordResetScreen } from '../screens/passwordReset/PasswordResetScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { AgeRefusedScreen } from '../screens/profile/AgeRefusedScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { WeekReviewScreen } from '../screens/report/WeekReviewScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ScanResultScreen } from '../screens/scanResult/ScanResultScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { LabelCheckScreen } from '../screens/shelf/LabelCheckScreen';
import { ProductFormScreen } from '../screens/shelf/ProductFormScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { AccountSwitchDialog } from '../screens/signIn/AccountSwitchDialog';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SavedStylesScreen } from '../screens/styles/SavedStylesScreen';
import { StyleCardScreen } from '../screens/styles/StyleCardScreen';
import { StyleGuideScreen } from '../screens/styles/StyleGuideScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { selectIsAgeRefused } from '../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectHasProfile,
  selectIsInSetup,
  selectNeedsWelcome,
  selectSessionStatus,
} from '../store/session/slice';
import { restoreSession } from '../store/session/thunks';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useScanAfterSetup } from './useScanAfterSetup';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

// From iOS 26, a swipe anywhere goes back by default, which would take the slider's drag.
const SLIDER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const needsWelcome = useAppSelector(selectNeedsWelcome);
  const hasProfile = useAppSelector(selectHasProfile);
  const isInSetup = useAppSelector(selectIsInSetup);
  const isAgeRefused = useAppSelector(selectIsAgeRefused);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  useScanAfterSetup(navigation, isInSetup, hasProfile);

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
    <NavigationContainer ref={navigation} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'signedOut' && (
          // A new key returns to the first screen when an expired account turns out to be deleted.
          <Stack.Group navigationKey={needsWelcome ? 'newcomer' : 'returning'}>
            {needsWelcome && (
              <Stack.Screen
                name="Welcome"
                component={isAgeRefused ? AgeRefusedScreen : WelcomeScreen}
              />
            )}
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          </Stack.Group>
        )}

        {isInSetup && (
          <Stack.Screen
            name="ProfileSetup"
            component={isAgeRefused ? AgeRefusedScreen : ProfileSetupScreen}
          />
        )}

        {hasProfile && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Compare"
              component={CompareScreen}
              options={SLIDER_SCREEN_OPTIONS}
            />
            <Stack.Group screenOptions={{ animation: 'fade' }}>
              <Stack.Screen name="Scan" component={ScanScreen} />
              <Stack.Screen name="Analysing" component={AnalysingScreen} />
              <Stack.Screen name="ScanResult" component={ScanResultScreen} />
            </Stack.Group>
            <Stack.Screen name="CareProfile" component={CareProfileScreen} />
            <Stack.Screen name="Shelf" component={ShelfScreen} />
            <Stack.Screen name="ProductForm" component={ProductFormScreen} />
            <Stack.Screen name="StyleGuide" component={StyleGuideScreen} />
            <Stack.Screen name="StyleCard" component={StyleCardScreen} />
            <Stack.Screen name="SavedStyles" component={SavedStylesScreen} />
            <Stack.Screen name="LabelCheck" component={LabelCheckScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Email" component={EmailScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="WeekReview" component={WeekReviewScreen} />
            <Stack.Screen name="Report" component={ReportScreen} options={SLIDER_SCREEN_OPTIONS} />
            <Stack.Screen name="GuidedRoutine" component={GuidedRoutineScreen} />
            <Stack.Screen name="ExercisePlayer" component={ExercisePlayerScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <AccountSwitchDialog />
    </NavigationContainer>
  );
}

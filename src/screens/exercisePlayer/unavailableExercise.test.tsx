import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { DeviceContext } from '../../hooks/useDevice';
import type { RootStackParamList } from '../../navigation/routes';
import { ExercisePlayerScreen } from './ExercisePlayerScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Opens the route directly, since the library sends a locked exercise to the Paywall. */
async function renderPlayer(exerciseId: string) {
  const environment = await createSignedInEnvironment();
  const store = await launchStore(environment);
  store.stop();
  render(
    <Provider store={store}>
      <DeviceContext value={environment.phone.device}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen
              name="ExercisePlayer"
              component={ExercisePlayerScreen}
              initialParams={{ exerciseId }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </DeviceContext>
    </Provider>,
  );
}

test('a free member is offered Premium instead of Start', async () => {
  await renderPlayer('brow-smoother');

  expect(await screen.findByLabelText('See Premium')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start')).not.toBeOnTheScreen();
});

test('an unknown exercise offers the library', async () => {
  await renderPlayer('added-in-a-later-version');

  expect(await screen.findByLabelText('Choose another exercise')).toBeOnTheScreen();
});

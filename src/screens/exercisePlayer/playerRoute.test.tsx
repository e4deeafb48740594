import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { createFace, createReading, SMILING_FACE } from '../../../dev/testing/mirrorReadings';
import type { TestPhone } from '../../../dev/testing/TestPhone';
import type { MirrorReading } from '../../device/cameraTypes';
import { DeviceContext } from '../../hooks/useDevice';
import type { RootStackParamList } from '../../navigation/routes';
import { ExercisePlayerScreen } from './ExercisePlayerScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Renders the route without the rest of the app. */
async function renderPlayer(exerciseId: string) {
  const environment = await createSignedInEnvironment();
  const store = await launchStore(environment);
  environment.phone.cameraPermission.status = 'granted';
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
  await act(async () => {});
  return environment;
}

async function pressByLabel(label: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function advanceSeconds(seconds: number) {
  for (let index = 0; index < seconds; index++) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
}

/** Sends `reading` once a second. */
async function sendReadings(reading: MirrorReading, count: number) {
  for (let index = 0; index < count; index++) {
    await advanceSeconds(1);
    fireEvent(screen.getByTestId('mirror'), 'reading', reading);
  }
}

beforeEach(() => jest.useFakeTimers());

test('a free member is offered Premium instead of Start', async () => {
  await renderPlayer('brow-smoother');

  expect(await screen.findByLabelText('See Premium')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start')).not.toBeOnTheScreen();
});

test('an unknown exercise offers the library', async () => {
  await renderPlayer('added-in-a-later-version');

  expect(await screen.findByLabelText('Choose another exercise')).toBeOnTheScreen();
});

// Cheek lift's steps: a glide with the hands (20 s), a smile (15 s), a lift (15 s) and a rest.
describe('the voice', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    ({ phone } = await renderPlayer('cheek-lift'));
    await pressByLabel('Start');
  });

  test('reads each step, and counts down only a hold', async () => {
    await advanceSeconds(34);

    expect(phone.spokenTexts).toEqual([
      'Cheek lift. Glide from the corners of your mouth up to your cheekbones.',
      'Smile with your lips closed, hold, then let go.',
      'Three',
      'Two',
      'One',
    ]);
  });

  test('announces the end', async () => {
    await act(async () => jest.advanceTimersByTime(180_000));

    expect(phone.spokenTexts.at(-1)).toBe('Nicely done. You finished Cheek lift.');
  });

  test.each(['Pause', 'Voice'])('stops on a press of %s', async (label) => {
    jest.mocked(phone.device.speech.stop).mockClear();

    await pressByLabel(label);

    expect(phone.device.speech.stop).toHaveBeenCalled();
  });
});

describe('the mirror', () => {
  const RESTING = createReading(createFace());
  const NO_FACE = createReading(null);
  let phone: TestPhone;

  beforeEach(async () => {
    ({ phone } = await renderPlayer('cheek-lift'));
    await pressByLabel(/^Mirror/);
    await pressByLabel('Start');
  });

  test('starts the first step once it has the resting face', async () => {
    await sendReadings(RESTING, 3);
    await advanceSeconds(1);

    expect(screen.getByLabelText('19 seconds left')).toBeOnTheScreen();
  });

  test('starts the first step after eight seconds without a face', async () => {
    await sendReadings(NO_FACE, 9);

    expect(screen.getByLabelText('19 seconds left')).toBeOnTheScreen();
  });

  test('counts a hold', async () => {
    await sendReadings(RESTING, 3);
    await pressByLabel('Skip step');

    await sendReadings(createReading(SMILING_FACE), 4);

    expect(screen.getByText("That's it, hold · 3 sec")).toBeOnTheScreen();
  });

  test('takes hands over the face as no error', async () => {
    await sendReadings(RESTING, 3);

    await sendReadings(NO_FACE, 3);

    expect(screen.queryByText('Bring your face into view')).not.toBeOnTheScreen();
  });

  test('asks for the face in a step without hands', async () => {
    await sendReadings(RESTING, 3);
    await pressByLabel('Skip step');

    await sendReadings(NO_FACE, 3);

    expect(screen.getByText('Bring your face into view')).toBeOnTheScreen();
  });

  test('stops the camera in the background', () => {
    act(() => phone.setAppState('background'));

    expect(screen.queryByTestId('mirror')).not.toBeOnTheScreen();
  });

  test('lets the exercise continue after a camera failure', async () => {
    fireEvent(screen.getByTestId('mirror'), 'error', new Error('The camera is in use'));

    await advanceSeconds(1);

    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });
});

test('a routine names its current part', async () => {
  await renderPlayer('everyday-routine');
  await pressByLabel('Start');

  await act(async () => jest.advanceTimersByTime(30_000));

  expect(screen.getByText('Cheek lift · Part 2 of 5')).toBeOnTheScreen();
});

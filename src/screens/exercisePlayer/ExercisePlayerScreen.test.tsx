import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPlan } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, type TestEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

// Jawline sweep has three repetitions of four steps: 20, 15, 15 and 10 seconds.
const STEP_COUNT = 12;

let environment: TestEnvironment;

function pressByLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
}

async function advanceTimers(milliseconds: number) {
  await act(async () => jest.advanceTimersByTime(milliseconds));
}

async function skipSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    pressByLabel('Skip step');
  }
  await act(async () => {});
}

async function openPlayer() {
  pressByLabel(/^Jawline sweep, Jawline/);
  await screen.findByRole('switch', { name: 'Voice', checked: true });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') });
  environment = await createSignedInEnvironment({
    plans: [createPlan('2027-01-12')],
  });
  await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: 'Yoga' }));
  await openPlayer();
});

afterAll(() => jest.useRealTimers());

describe('before the start', () => {
  test('the caution is shown', () => {
    expect(screen.getByText('Skip this if your jaw hurts, clicks or locks.')).toBeOnTheScreen();
  });

  test('closing needs no confirmation', () => {
    pressByLabel('Close');

    expect(screen.queryByLabelText('Start')).not.toBeOnTheScreen();
  });

  test('the mute is remembered', async () => {
    pressByLabel('Voice');
    pressByLabel('Close');

    pressByLabel(/^Jawline sweep, Jawline/);
    await act(async () => {});
    pressByLabel('Start');

    expect(environment.phone.spokenTexts).toEqual([]);
  });
});

describe('during the exercise', () => {
  beforeEach(() => pressByLabel('Start'));

  test('the countdown follows the clock', async () => {
    await advanceTimers(3000);

    expect(screen.getByLabelText('17 seconds left')).toHaveTextContent('0:17');
  });

  test('the repetition counter advances after the last step', async () => {
    await skipSteps(4);

    expect(screen.getByText('Step 1 of 4 · Rep 2 of 3')).toBeOnTheScreen();
  });

  test('restarting a step resets its countdown', async () => {
    await skipSteps(1);
    await advanceTimers(2000);

    pressByLabel('Restart step');

    expect(screen.getByLabelText('15 seconds left')).toBeOnTheScreen();
  });

  test('a new step gives one haptic cue', async () => {
    const { haptics } = environment.phone.device;
    jest.mocked(haptics.playLight).mockClear();

    await advanceTimers(20_000);

    expect(haptics.playLight).toHaveBeenCalledTimes(1);
  });

  test('switching the vibration off silences the rest of the exercise', async () => {
    pressByLabel('Vibration cues');
    const { haptics } = environment.phone.device;
    jest.mocked(haptics.playLight).mockClear();

    await skipSteps(STEP_COUNT);

    expect(haptics.playLight).not.toHaveBeenCalled();
    expect(haptics.playSuccess).not.toHaveBeenCalled();
  });

  test('a new step is announced to screen readers', async () => {
    await skipSteps(1);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 2 of 4. Rep 1 of 3. Make small, slow circles at the corners of your jaw. 15 seconds.',
    );
  });

  test('the background pauses the countdown until the member resumes', async () => {
    act(() => environment.phone.setAppState('background'));
    await advanceTimers(5000);
    act(() => environment.phone.setAppState('active'));
    await advanceTimers(2000);

    expect(screen.getByLabelText('20 seconds left')).toBeOnTheScreen();
  });

  test('the screen stays awake until the pause', () => {
    const { acquire, release } = environment.phone.device.screenWakeLock;
    expect(acquire).toHaveBeenCalledTimes(1);
    expect(release).not.toHaveBeenCalled();

    pressByLabel('Pause');

    expect(release).toHaveBeenCalledTimes(1);
  });

  test('declining to leave continues where it paused', async () => {
    pressByLabel('Close');
    await advanceTimers(5000);

    pressByLabel('Keep going');
    await advanceTimers(1000);

    expect(screen.getByLabelText('19 seconds left')).toBeOnTheScreen();
  });

  test('leaving logs nothing', async () => {
    pressByLabel('Close');

    pressByLabel('Leave');
    await advanceTimers(5000);

    expect(screen.queryByLabelText('Skip step')).not.toBeOnTheScreen();
    expect(environment.api.state.exerciseLogs).toEqual([]);
  });

  test('the exercise is logged once, without the time of skipped steps', async () => {
    await skipSteps(STEP_COUNT - 1);

    await advanceTimers(10_000);
    await advanceTimers(5000);

    await waitFor(() =>
      expect(environment.api.state.exerciseLogs).toMatchObject([
        { exerciseId: 'jawline-sweep', practisedSeconds: 10 },
      ]),
    );
  });

  test("skipping to the end ticks today's yoga task", async () => {
    await skipSteps(STEP_COUNT);

    expect(await screen.findByText("Today's face yoga is ticked off.")).toBeOnTheScreen();
  });

  test('Done returns to the library without a confirmation', async () => {
    await skipSteps(STEP_COUNT);

    pressByLabel('Done');

    expect(await screen.findByLabelText(/^Jawline sweep.*done today/)).toBeOnTheScreen();
  });
});

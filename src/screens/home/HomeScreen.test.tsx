import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPlan, createScan, createUser } from '../../../dev/fakeApi/samples';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import * as checkMarkModule from '../../components/CheckMark';
import { EXERCISES } from '../../utils/exercises';

async function openHome(state = {}, now = '2027-01-10T09:00:00Z') {
  const environment = await createSignedInEnvironment({
    plans: [createPlan('2027-01-10')],
    ...state,
  });
  startFakeClock(now);
  await renderApp(environment);
  await advanceClock(1000);
  return environment;
}

test('a member without a scan is asked for the first one', async () => {
  await openHome({ plans: [] });

  expect(screen.getByRole('button', { name: 'Take your first scan' })).toBeOnTheScreen();
});

test('a new phone that is offline does not claim that there is no scan', async () => {
  const environment = await createSignedInEnvironment({ scans: [createScan()] });
  environment.phone.setOnline(false);

  await renderApp(environment);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a cold start shows the plan while the server does not answer', async () => {
  const environment = await openHome();
  screen.unmount();
  environment.api.setFault('timeout');

  await renderApp(environment);

  expect(screen.getByRole('checkbox', { name: 'Sunscreen' })).toBeOnTheScreen();
});

test('a tick renders only its own checkbox again', async () => {
  const renderCheckMark = jest.spyOn(checkMarkModule, 'CheckMark');
  await openHome();
  renderCheckMark.mockClear();

  await pressControl('Sunscreen', 'checkbox');

  expect(renderCheckMark).toHaveBeenCalledTimes(1);
  renderCheckMark.mockRestore();
});

test('finishing the day celebrates it', async () => {
  const { phone } = await openHome();

  await pressControl(/^Night routine/);
  await act(async () => screen.getAllByRole('checkbox').forEach((box) => fireEvent.press(box)));

  expect(screen.getByText(/Day 1 complete/)).toBeOnTheScreen();
  expect(phone.device.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('the day rolls over at its start while the app is open', async () => {
  await openHome({}, '2027-01-11T03:59:30Z');

  await advanceClock(30_000);

  expect(screen.getByRole('heading', { name: 'Day 2 of 30' })).toBeOnTheScreen();
});

test("yesterday's tasks can be ticked", async () => {
  const { api } = await openHome({}, '2027-01-11T09:00:00Z');
  await pressControl(/yesterday/, 'radio');

  await pressControl('Sunscreen', 'checkbox');
  await advanceClock(1000);

  expect(api.state.plans[0].tasks.filter((task) => task.done)).toMatchObject([{ day: 1 }]);
});

test('a streak that depends on yesterday says so', async () => {
  await openHome({ plans: [createPlan('2027-01-01', 8)] });

  expect(screen.getByText(/4 more ticks to keep your 8-day streak/)).toBeOnTheScreen();
});

test('ticks that cannot be sent are counted', async () => {
  const { api } = await openHome();
  api.setFault('500');

  await pressControl('Sunscreen', 'checkbox');
  await advanceClock(1000);

  expect(screen.getByText(/1 tick waiting to sync/)).toBeOnTheScreen();
});

test('the guide ticks a step and moves to the next', async () => {
  await openHome();
  await pressControl('Guide me through it');

  await pressControl('Done');

  expect(screen.getByRole('heading', { name: 'Sunscreen' })).toBeOnTheScreen();
});

test("the guide's timer ends with a cue", async () => {
  const { phone } = await openHome();
  await pressControl('Guide me through it');

  await pressControl('Start timer');
  await advanceClock(30_000);

  expect(phone.spokenTexts.at(-1)).toBe("Time's up");
});

test('day 31 tells a free member that the next plan needs Premium', async () => {
  await openHome({}, '2027-02-09T09:00:00Z');

  expect(screen.getByText(/needs Premium/)).toBeOnTheScreen();
});

test('the report hides scores', async () => {
  const scans = [
    createScan({ createdAt: '2027-02-08T09:00:00Z' }),
    createScan({ skinClarity: 43, createdAt: '2027-01-10T08:00:00Z' }),
  ];
  await openHome({ user: createUser({ hideScores: true }), scans }, '2027-02-09T09:00:00Z');

  await pressControl('Your 30-day report');

  expect(await screen.findByText('A real change for the better')).toBeOnTheScreen();
  expect(screen.queryByText(/43|72|\+29/)).toBeNull();
});

test('a member without premium is offered a free exercise in place of a locked one', async () => {
  const plan = createPlan('2027-01-10');
  plan.tasks[4].exerciseId = EXERCISES.find(
    ({ premium, target }) => premium && target === 'lift',
  ).id;

  await openHome({ plans: [plan] });

  expect(screen.getByRole('button', { name: 'Start Cheek lift' })).toBeOnTheScreen();
});

test('hiding scores removes the latest score', async () => {
  await openHome({ user: createUser({ hideScores: true }), scans: [createScan()] });

  expect(screen.getByText('Your latest scan')).toBeOnTheScreen();
  expect(screen.queryByText(/81/)).toBeNull();
});

test('turning on reminders asks for permission, then schedules them', async () => {
  const { phone } = await openHome();

  await pressControl('Turn on reminders');

  expect(phone.notifications.permission.status).toBe('granted');
  await waitFor(() => expect(phone.notifications.scheduled).not.toHaveLength(0));
});

test('"No reminders" on a second phone switches them off', async () => {
  const { api } = await openHome({ user: createUser({ nightReminder: '21:00' }) });

  await pressControl('No reminders');
  await advanceClock(1000);

  expect(api.state.user.nightReminder).toBeNull();
});

test('Today does not offer reminders after they were switched off in Settings', async () => {
  await openHome({ user: createUser({ nightReminder: '21:00' }) });
  await pressControl('Settings');

  await pressControl('Night reminder', 'switch');
  await pressControl('Back');

  expect(screen.queryByText('Turn on reminders')).toBeNull();
});

test('pressing a reminder opens Today on the current day', async () => {
  const { phone } = await openHome({}, '2027-01-11T09:00:00Z');
  await pressControl(/yesterday/, 'radio');
  await pressControl('Plan', 'tab');

  await act(async () => phone.notifications.simulatePress());

  expect(screen.getByRole('radio', { name: /today/, checked: true })).toBeOnTheScreen();
});

test('a second plan after premium has lapsed opens the offers', async () => {
  const state = {
    user: createUser({ isPremium: true }),
    scans: [createScan({ createdAt: '2027-02-10T08:00:00Z' })],
  };
  const { api } = await openHome(state, '2027-02-10T09:00:00Z');
  api.state.user.isPremium = false;

  await pressControl('Build my 30-day plan');
  await advanceClock(1000);

  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
});

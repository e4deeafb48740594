import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPlan, createScan, createUser } from '../../../dev/fakeApi/samples';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment, renderApp } from '../../../dev/testing/launch';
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

  await act(async () => screen.getAllByRole('checkbox').forEach((box) => fireEvent.press(box)));

  expect(screen.getByText(/Day 1 complete/)).toBeOnTheScreen();
  expect(phone.device.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('the day rolls over at midnight while the app is open', async () => {
  await openHome({}, '2027-01-10T23:59:30Z');

  await advanceClock(30_000);

  expect(screen.getByRole('heading', { name: 'Day 2 of 30' })).toBeOnTheScreen();
});

test("yesterday's tasks can be ticked", async () => {
  const { api } = await openHome({}, '2027-01-11T09:00:00Z');
  await pressControl('Yesterday', 'radio');

  await pressControl('Sunscreen', 'checkbox');
  await advanceClock(1000);

  expect(api.state.plans[0].tasks.filter((task) => task.done)).toMatchObject([{ day: 1 }]);
});

test('day 31 shows the summary, with day 30 still tickable', async () => {
  await openHome({}, '2027-02-09T09:00:00Z');

  expect(screen.getByText('Plan complete')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Sunscreen' })).toBeEnabled();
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

test('pressing a reminder opens Today', async () => {
  const { phone } = await openHome();
  await pressControl('Plan', 'tab');

  await act(async () => phone.notifications.simulatePress());

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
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

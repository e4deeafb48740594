import { issueSession } from '../../../dev/fakeApi/routes/session';
import { createPlan, createUser } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { getDateOfPlanDay } from '../../utils/planProgress';
import { selectExerciseSessionCount } from '../exerciseLogs/selectors';
import { selectIsTaskDone, selectStreak } from '../plans/selectors';
import { completeExercise, setTaskDone } from '../plans/tickThunks';
import { signOut, startSession } from '../session/thunks';
import { selectHasSyncFailed } from '../sync/slice';
import { selectUnsyncedChangeCount } from './slice';

const MINUTE_MS = 60_000;
const SYNC_ROUTE = 'POST /tasks/sync';

async function launchOnDayOne(earlierPlans = []) {
  const plan = createPlan('2027-01-10');
  const environment = await createSignedInEnvironment({ plans: [plan, ...earlierPlans] });
  startFakeClock('2027-01-10T09:00:00Z');
  const store = await launchStore(environment);
  await advanceClock(1000);
  // `tasks` are the fake server's own records, dated as the store dates them.
  plan.tasks.forEach((task) => (task.date = getDateOfPlanDay(plan.startDate, task.day)));
  return { ...environment, environment, store, tasks: plan.tasks };
}

test('a tick shows before anything is written or sent', async () => {
  const { store, tasks } = await launchOnDayOne();

  void store.dispatch(setTaskDone(tasks[0], true));

  expect(selectIsTaskDone(store.getState(), tasks[0].id)).toBe(true);
});

test('quick ticks travel in one request', async () => {
  const { api, store, tasks } = await launchOnDayOne();

  tasks.slice(0, 3).forEach((task) => store.dispatch(setTaskDone(task, true)));
  await advanceClock(1000);

  expect(api.requestLog.filter((name) => name === SYNC_ROUTE)).toHaveLength(1);
  expect(tasks.filter((task) => task.done)).toHaveLength(3);
});

test("tomorrow's task cannot be ticked", async () => {
  const { store, tasks } = await launchOnDayOne();

  await store.dispatch(
    setTaskDone(
      tasks.find((task) => task.day === 2),
      true,
    ),
  );

  expect(selectUnsyncedChangeCount(store.getState())).toBe(0);
});

test('a tick made a week ago offline is sent with its own time', async () => {
  const { phone, store, tasks } = await launchOnDayOne();
  phone.setOnline(false);
  await store.dispatch(setTaskDone(tasks[0], true));

  jest.setSystemTime(new Date('2027-01-17T09:00:00Z'));
  phone.setOnline(true);
  await advanceClock(1000);

  expect(tasks[0].changedAt).toMatch(/^2027-01-10T09:00/);
});

test('a tick survives the app being killed before its result is stored', async () => {
  const { api, environment, store, tasks } = await launchOnDayOne();
  api.setFault('lostResponse', SYNC_ROUTE);
  await store.dispatch(setTaskDone(tasks[0], true));
  await advanceClock(500);
  store.stop();
  api.setFault(null, SYNC_ROUTE);

  const restartedStore = await launchStore(environment);
  await advanceClock(1000);

  expect(selectIsTaskDone(restartedStore.getState(), tasks[0].id)).toBe(true);
  expect(selectUnsyncedChangeCount(restartedStore.getState())).toBe(0);
});

test('a tick stays queued when its result cannot be written to SQLite', async () => {
  const { phone, store, tasks } = await launchOnDayOne();
  jest.spyOn(phone.device.database, 'executeBatch').mockRejectedValue(new Error('disk full'));

  await store.dispatch(setTaskDone(tasks[0], true));
  await advanceClock(MINUTE_MS);

  expect(selectUnsyncedChangeCount(store.getState())).toBe(1);
});

test('an untick made during the request wins', async () => {
  const { api, store, tasks } = await launchOnDayOne();
  api.setFault('delay', SYNC_ROUTE);
  await store.dispatch(setTaskDone(tasks[0], true));
  await advanceClock(1000);

  await store.dispatch(setTaskDone(tasks[0], false));
  await advanceClock(MINUTE_MS);

  expect(tasks[0].done).toBe(false);
  expect(selectIsTaskDone(store.getState(), tasks[0].id)).toBe(false);
});

test("another phone's later change wins", async () => {
  const { phone, store, tasks } = await launchOnDayOne();
  phone.setOnline(false);
  await store.dispatch(setTaskDone(tasks[0], true));
  Object.assign(tasks[0], { done: false, changedAt: '2027-01-10T09:30:00Z' });

  phone.setOnline(true);
  await advanceClock(1000);

  expect(selectIsTaskDone(store.getState(), tasks[0].id)).toBe(false);
});

test('a refused tick does not block the others', async () => {
  const { store, tasks } = await launchOnDayOne();

  await store.dispatch(setTaskDone({ ...tasks[0], id: 'unknown-to-the-server' }, true));
  await store.dispatch(setTaskDone(tasks[1], true));
  await advanceClock(1000);

  expect(tasks[1].done).toBe(true);
  expect(selectUnsyncedChangeCount(store.getState())).toBe(0);
});

test('retries back off during an outage, and the tick arrives after it', async () => {
  const { api, store, tasks } = await launchOnDayOne();
  api.setFault('500');
  await store.dispatch(setTaskDone(tasks[0], true));
  await advanceClock(10 * MINUTE_MS);
  const attemptCount = api.requestLog.filter((name) => name === SYNC_ROUTE).length;

  api.setFault(null);
  await advanceClock(MINUTE_MS);

  expect(attemptCount).toBeLessThan(30);
  expect(tasks[0].done).toBe(true);
});

test('an exercise is counted once when its response is lost', async () => {
  const { api, store } = await launchOnDayOne();
  api.setFault('lostResponse', 'POST /exercise-logs/sync');
  await store.dispatch(completeExercise('cheek-lift', '2027-01-10', 180));
  await advanceClock(5000);

  api.setFault(null, 'POST /exercise-logs/sync');
  await advanceClock(MINUTE_MS);

  expect(api.state.exerciseLogs).toHaveLength(1);
  expect(selectExerciseSessionCount(store.getState())).toBe(1);
});

test('the failure state clears once a retry succeeds', async () => {
  const { api, store, tasks } = await launchOnDayOne();
  api.setFault('500');
  await store.dispatch(setTaskDone(tasks[0], true));
  await advanceClock(1000);
  expect(selectHasSyncFailed(store.getState())).toBe(true);

  api.setFault(null);
  await advanceClock(MINUTE_MS);

  expect(selectHasSyncFailed(store.getState())).toBe(false);
});

test('a programming error is not retried', async () => {
  const { api, phone, store, tasks } = await launchOnDayOne();
  jest.spyOn(phone.device.database, 'executeBatch').mockRejectedValue(new TypeError('no rows'));

  await store.dispatch(setTaskDone(tasks[0], true));
  await advanceClock(10 * MINUTE_MS);

  expect(api.requestLog.filter((name) => name === SYNC_ROUTE)).toHaveLength(1);
});

test('an outbox that version 1.0.0 stored is sent whole', async () => {
  const plan = createPlan('2027-01-10');
  const environment = await createSignedInEnvironment({ plans: [plan] });
  const taskId = plan.tasks[0].id;
  const changedAt = '2027-01-10T08:00:00.000+00:00';
  const outbox = {
    ticksByTaskId: { [taskId]: { changeId: 'change', taskId, done: true, changedAt } },
    exerciseLogs: [{ id: 'log', exerciseId: 'cheek-lift', completedAt: changedAt }],
  };
  environment.phone.storedItems.set('outbox', JSON.stringify(outbox));
  startFakeClock('2027-01-10T09:00:00Z');

  await launchStore(environment);
  await advanceClock(1000);

  expect(plan.tasks[0].done).toBe(true);
  expect(environment.api.state.exerciseLogs).toMatchObject([{ id: 'log' }]);
});

test('a new phone continues the streak of an earlier plan', async () => {
  const { store } = await launchOnDayOne([createPlan('2027-01-07', 3)]);

  expect(selectStreak(store.getState())).toBe(3);
});

describe('when the session expires with a tick unsent', () => {
  async function expireSession() {
    const launch = await launchOnDayOne();
    Object.assign(launch.api.state, { accessToken: 'revoked', refreshToken: null });
    await launch.store.dispatch(setTaskDone(launch.tasks[0], true));
    await advanceClock(1000);
    expect(launch.store.getState().session.endReason).toBe('expired');
    return launch;
  }

  test('the same member sends it after signing in', async () => {
    const { api, store, tasks } = await expireSession();

    await store.dispatch(startSession(issueSession(api.state)));
    await advanceClock(1000);

    expect(tasks[0].done).toBe(true);
  });

  test('another member sees neither it nor the plan', async () => {
    const { api, phone, store } = await expireSession();
    phone.setOnline(false);
    api.state.user = createUser({ id: 'another-member' });

    await store.dispatch(startSession(issueSession(api.state)));

    expect(selectUnsyncedChangeCount(store.getState())).toBe(0);
    expect(store.getState().plans.current).toBeNull();
  });
});

test('signing out leaves nothing on the phone', async () => {
  const { phone, store, tasks } = await launchOnDayOne();
  await store.dispatch(setTaskDone(tasks[0], true));
  await phone.photoFiles.save('file:///photo.jpg', 'photo.jpg');

  await store.dispatch(signOut());
  await advanceClock(MINUTE_MS);

  const rows = await phone.device.database.query(
    'SELECT key FROM documents UNION SELECT id FROM plans UNION SELECT id FROM task_states',
  );
  expect(rows).toEqual([]);
  expect(phone.secret).toBeNull();
  expect(phone.storedItems.size).toBe(0);
  expect(phone.photoFiles.urisByFileName.size).toBe(0);
});

test('tokens that outlived an uninstall are cleared', async () => {
  const environment = await createSignedInEnvironment();
  await environment.phone.device.database.executeBatch([['DELETE FROM documents']]);

  const store = await launchStore(environment);

  expect(store.getState().session.status).toBe('signedOut');
  expect(environment.phone.secret).toBeNull();
});

import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { readExerciseLogs } from '../../services/database/exerciseLogs';
import { migrateDatabase, MIGRATIONS } from '../../services/database/migrations';
import { selectExerciseSessionCount, selectPractisedSeconds } from './selectors';
import { pullExerciseLogs } from './thunks';

const OLD_LOG = { id: 'log-1', exerciseId: 'cheek-lift', completedAt: '2027-01-05T09:00:00.000Z' };

test('a log stored under schema 1 counts as a session without time', async () => {
  const { database } = (await TestPhone.create()).device;
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  await database.executeBatch([["INSERT INTO exercise_logs VALUES ('log-1', 'cheek-lift', 0)"]]);

  await migrateDatabase(database);

  expect(await readExerciseLogs(database)).toMatchObject({
    totalCount: 1,
    totalPractisedSeconds: 0,
  });
});

test('a log queued by version 1.0.0 counts as a session without time', async () => {
  const environment = await createSignedInEnvironment();
  environment.phone.setOnline(false);
  environment.phone.storedItems.set('outbox', JSON.stringify({ exerciseLogs: [OLD_LOG] }));

  const store = await launchStore(environment);
  store.stop();

  expect(selectExerciseSessionCount(store.getState())).toBe(1);
  expect(selectPractisedSeconds(store.getState())).toBe(0);
});

test('time practised on another phone is restored', async () => {
  const exerciseLogs = [{ ...OLD_LOG, id: 'log-2', practisedSeconds: 165 }, OLD_LOG];
  const store = await launchStore(await createSignedInEnvironment({ exerciseLogs }));

  await store.dispatch(pullExerciseLogs());
  store.stop();

  expect(selectPractisedSeconds(store.getState())).toBe(165);
});

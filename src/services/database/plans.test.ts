import { createPlan } from '../../../dev/fakeApi/samples';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { getDateOfPlanDay } from '../../utils/planProgress';
import { calculateStreak } from '../../utils/streak';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { readPlans } from './plans';

test('ticks stored with schema 1 keep their streak across plans', async () => {
  const { database } = (await TestPhone.create()).device;
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  for (const plan of [createPlan('2027-01-01', 8), createPlan('2027-01-09', 3)]) {
    await database.executeBatch([
      [
        'INSERT INTO plans VALUES (?, ?, ?)',
        [plan.id, Date.parse(plan.createdAt), JSON.stringify(plan)],
      ],
      ...plan.tasks.map(({ id, day, done }) => [
        'INSERT INTO task_states VALUES (?, ?, ?, ?)',
        [id, plan.id, getDateOfPlanDay(plan.startDate, day), Number(done)],
      ]),
    ]);
  }
  await migrateDatabase(database);

  const { storedDays } = await readPlans(database, '2027-01-12');

  expect(calculateStreak(storedDays, '2027-01-12', 0).current).toBe(11);
});

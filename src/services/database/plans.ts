import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { Plan, Task } from '../../types/api';
import { getDateOfPlanDay, type DayTotal } from '../../utils/planProgress';
import { upgradeStoredPlan } from './upgradeStoredPlan';

export interface StoredPlans {
  /** The newest plan. `doneByTaskId` supersedes the `done` fields of its tasks. */
  current: Plan | null;
  doneByTaskId: Record<string, boolean>;
  /** The days of earlier plans on which anything was done. */
  earlierDays: DayTotal[];
}

export async function readPlans(database: SqlDatabase): Promise<StoredPlans> {
  const [row] = await database.query<{ id: string; json: string }>(
    'SELECT id, json FROM plans ORDER BY created_at DESC LIMIT 1',
  );
  if (!row) {
    return { current: null, doneByTaskId: {}, earlierDays: [] };
  }
  const [doneTasks, earlierDays] = await Promise.all([
    database.query<{ id: string }>('SELECT id FROM task_states WHERE plan_id = ? AND done', [
      row.id,
    ]),
    database.query<DayTotal>(
      `SELECT date, SUM(done) AS doneCount, COUNT(*) AS totalCount FROM task_states
       WHERE plan_id != ? GROUP BY plan_id, date HAVING SUM(done) > 0`,
      [row.id],
    ),
  ]);
  return {
    current: upgradeStoredPlan(JSON.parse(row.json)),
    doneByTaskId: Object.fromEntries(doneTasks.map((task) => [task.id, true])),
    earlierDays,
  };
}

export function createPlanStatements(plan: Plan): SqlStatement[] {
  return [
    [
      'INSERT OR REPLACE INTO plans VALUES (?, ?, ?)',
      [plan.id, Date.parse(plan.createdAt), JSON.stringify(plan)],
    ],
    ...plan.tasks.map(
      (task): SqlStatement => [
        'INSERT OR REPLACE INTO task_states VALUES (?, ?, ?, ?)',
        [task.id, plan.id, getDateOfPlanDay(plan.startDate, task.day), Number(task.done)],
      ],
    ),
  ];
}

export function writeTaskStates(
  database: SqlDatabase,
  tasks: Pick<Task, 'id' | 'done'>[],
): Promise<void> {
  return database.executeBatch(
    tasks.map((task) => [
      'UPDATE task_states SET done = ? WHERE id = ?',
      [Number(task.done), task.id],
    ]),
  );
}

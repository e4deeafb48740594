import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { Plan, Schemas, Tick } from '../../types/api';
import { addCalendarDays, type CalendarDate } from '../../utils/calendar';
import {
  calculateDayTotal,
  isRoutineOptional,
  type DayTotal,
  type RoutineTotal,
  type Slot,
} from '../../utils/dayTotals';
import { getDateOfPlanDay, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { upgradeStoredPlan } from './upgradeStoredPlan';

// The `plan_id` of the daily checklist's rows in `task_states`.
const CHECKLIST_ID = 'checklist';
// A plan replaced longer ago than this has no date that can still be ticked.
const PLAN_OVERLAP_MS = 2 * 86_400_000;

export interface TickState {
  done: boolean;
  /** Epoch milliseconds. */
  changedAt: number | null;
  /** The phone's UTC offset at `changedAt`, in minutes. */
  utcOffset: number | null;
}

export interface StoredPlans {
  /** The newest plan. `ticksByTaskId` supersedes the `done` fields of its tasks. */
  current: Plan | null;
  /** The plan that was in force before it, and any built in between. Newest first. */
  previous: Plan[];
  /** The ticks of the current plan and of the last 30 days. */
  ticksByTaskId: Record<string, TickState>;
  /** A total for every date of the member's history. */
  storedDays: DayTotal[];
}

interface RoutineRow extends Pick<RoutineTotal, 'slot' | 'doneCount' | 'totalCount'> {
  date: CalendarDate;
  isOptional: number;
  utcOffsets: string | null;
}

export function getTickState(task: Schemas['TaskState']): TickState {
  const changedAt = task.changedAt === null ? null : Date.parse(task.changedAt);
  return { done: task.done, changedAt, utcOffset: task.utcOffsetMinutes };
}

export async function readStoredDays(database: SqlDatabase): Promise<DayTotal[]> {
  const rows = await database.query<RoutineRow>(
    `SELECT date, slot, SUM(done) AS doneCount, COUNT(*) AS totalCount,
       MAX(is_optional) AS isOptional,
       GROUP_CONCAT(DISTINCT CASE WHEN done THEN utc_offset END) AS utcOffsets
     FROM task_states GROUP BY plan_id, date, slot
     ORDER BY (SELECT created_at FROM plans WHERE plans.id = plan_id) DESC`,
  );
  const routinesByDate = new Map<CalendarDate, RoutineTotal[]>();
  for (const row of rows) {
    const utcOffsets = row.utcOffsets?.split(',').map(Number) ?? [];
    const routine = { ...row, isOptional: Boolean(row.isOptional), utcOffsets };
    routinesByDate.set(row.date, [...(routinesByDate.get(row.date) ?? []), routine]);
  }
  return [...routinesByDate].map(([date, routines]) => calculateDayTotal(date, routines));
}

async function readTicks(
  database: SqlDatabase,
  plan: Plan,
  today: CalendarDate,
): Promise<Record<string, TickState>> {
  const rows = await database.query<Omit<TickState, 'done'> & { id: string; done: number }>(
    `SELECT id, done, changed_at AS changedAt, utc_offset AS utcOffset FROM task_states
     WHERE (done OR changed_at) AND date >= ? AND (date <= ? OR date >= ?)`,
    [
      addCalendarDays(plan.startDate, -1),
      getDateOfPlanDay(plan.startDate, PLAN_DAY_COUNT),
      addCalendarDays(today, -PLAN_DAY_COUNT),
    ],
  );
  return Object.fromEntries(rows.map(({ id, ...row }) => [id, { ...row, done: row.done === 1 }]));
}

export async function readPlans(database: SqlDatabase, today: CalendarDate): Promise<StoredPlans> {
  const rows = await database.query<{ json: string }>(
    `SELECT json FROM plans WHERE created_at >= (
       SELECT IFNULL(MAX(created_at), 0) FROM plans
       WHERE created_at < (SELECT MAX(created_at) FROM plans) - ?
     ) ORDER BY created_at DESC`,
    [PLAN_OVERLAP_MS],
  );
  const [current, ...previous] = rows.map((row) => upgradeStoredPlan(JSON.parse(row.json)));
  if (!current) {
    return { current: null, previous: [], ticksByTaskId: {}, storedDays: [] };
  }
  const [ticksByTaskId, storedDays] = await Promise.all([
    readTicks(database, current, today),
    readStoredDays(database),
  ]);
  return { current, previous, ticksByTaskId, storedDays };
}

function createTaskStatement(
  planId: string,
  task: Schemas['TaskState'] & { date: CalendarDate; slot: Slot },
  isOptional: boolean,
): SqlStatement {
  const { done, changedAt, utcOffset } = getTickState(task);
  return [
    'INSERT OR REPLACE INTO task_states VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    [task.id, planId, task.date, Number(done), task.slot, Number(isOptional), changedAt, utcOffset],
  ];
}

export function createPlanStatements(plan: Plan): SqlStatement[] {
  return [
    [
      'INSERT OR REPLACE INTO plans VALUES (?, ?, ?)',
      [plan.id, Date.parse(plan.createdAt), JSON.stringify(plan)],
    ],
    ['DELETE FROM task_states WHERE plan_id = ?', [plan.id]],
    ...plan.tasks.map((task) =>
      createTaskStatement(
        plan.id,
        { ...task, date: getDateOfPlanDay(plan.startDate, task.day) },
        isRoutineOptional(plan.startedInEvening, task.day, task.slot),
      ),
    ),
  ];
}

export function createChecklistStatement(task: Schemas['ChecklistTaskResponse']): SqlStatement {
  return createTaskStatement(CHECKLIST_ID, task, false);
}

/** Stores the server's `states` for `sentTicks`, and the checklist days that those ticks began. */
export function writeTickResults(
  database: SqlDatabase,
  sentTicks: Tick[],
  states: Schemas['TaskState'][],
): Promise<void> {
  const insertions = sentTicks
    .flatMap((tick) => tick.checklistDay ?? [])
    .flatMap(({ date, tasks }) =>
      tasks.map(
        ({ id, slot }): SqlStatement => [
          'INSERT OR IGNORE INTO task_states (id, plan_id, date, slot, done) VALUES (?, ?, ?, ?, 0)',
          [id, CHECKLIST_ID, date, slot],
        ],
      ),
    );
  const updates = states.map((state): SqlStatement => {
    const { done, changedAt, utcOffset } = getTickState(state);
    return [
      'UPDATE task_states SET done = ?, changed_at = ?, utc_offset = ? WHERE id = ?',
      [Number(done), changedAt, utcOffset, state.id],
    ];
  });
  return database.executeBatch([...insertions, ...updates]);
}

import type { KeyValueStorage } from '../../device/types';
import type {
  ExerciseLog,
  PlanChange,
  ProductChange,
  SavedStyleChange,
  Tick,
} from '../../types/api';
import type { Schedule } from '../reminders/schedule';

const OUTBOX_KEY = 'outbox';

/** The type of change that each collection holds. The names are a stored format. */
export interface OutboxChanges {
  scheduleByField: Partial<Schedule>;
  productChangesById: ProductChange;
  planChangesByKey: PlanChange;
  ticksByTaskId: Tick;
  exerciseLogsById: ExerciseLog;
  styleChangesById: SavedStyleChange;
}

export type OutboxCollection = keyof OutboxChanges;

/** Changes that the server has not confirmed. A key has at most one: its newest. */
export type Outbox = { [Name in OutboxCollection]: Record<string, OutboxChanges[Name]> };

/** The collections are sent in this order, so a change comes after those that it depends on. */
export const EMPTY_OUTBOX: Outbox = {
  scheduleByField: {},
  productChangesById: {},
  planChangesByKey: {},
  ticksByTaskId: {},
  exerciseLogsById: {},
  styleChangesById: {},
};

/** Version 1.0.0 stored exercise logs as an array. */
type StoredOutbox = Partial<Outbox> & { exerciseLogs?: ExerciseLog[] };

export async function readOutbox(storage: KeyValueStorage): Promise<Outbox> {
  const json = await storage.getItem(OUTBOX_KEY);
  const { exerciseLogs = [], ...collections }: StoredOutbox = JSON.parse(json ?? '{}');
  const exerciseLogsById = Object.fromEntries(exerciseLogs.map((log) => [log.id, log]));
  return { ...EMPTY_OUTBOX, exerciseLogsById, ...collections };
}

export function writeOutbox(storage: KeyValueStorage, outbox: Outbox): Promise<void> {
  return storage.setItem(OUTBOX_KEY, JSON.stringify(outbox));
}

export function countChanges(outbox: Outbox): number {
  return Object.values(outbox).flatMap((changes) => Object.keys(changes)).length;
}

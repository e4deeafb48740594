import type { KeyValueStorage } from '../../device/types';
import type { ExerciseLog, Tick } from '../../types/api';

const OUTBOX_KEY = 'outbox';

/** Changes that the server has not confirmed. A task has at most one: its newest. */
export interface Outbox {
  ticksByTaskId: Record<string, Tick>;
  exerciseLogs: ExerciseLog[];
}

export const EMPTY_OUTBOX: Outbox = { ticksByTaskId: {}, exerciseLogs: [] };

export async function readOutbox(storage: KeyValueStorage): Promise<Outbox> {
  const json = await storage.getItem(OUTBOX_KEY);
  return json === null ? EMPTY_OUTBOX : JSON.parse(json);
}

export function writeOutbox(storage: KeyValueStorage, outbox: Outbox): Promise<void> {
  return storage.setItem(OUTBOX_KEY, JSON.stringify(outbox));
}

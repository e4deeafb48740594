/** What each phone remembers about reminders by itself. */
import type { KeyValueStorage } from '../../device/types';
import type { ReminderName } from './schedule';

const PROMPT_KEY = 'reminderPromptDismissed';

export async function readPromptAnswered(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(PROMPT_KEY)) !== null;
}

export function writePromptAnswered(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(PROMPT_KEY, 'true');
}

export function readLastReminderTime(
  storage: KeyValueStorage,
  name: ReminderName,
): Promise<string | null> {
  return storage.getItem(`${name}LastTime`);
}

export function writeLastReminderTime(
  storage: KeyValueStorage,
  name: ReminderName,
  time: string,
): Promise<void> {
  return storage.setItem(`${name}LastTime`, time);
}

import type { KeyValueStorage } from '../device/types';

const DISMISSED_KEY = 'carePromptDismissed';

export async function readCarePromptDismissal(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(DISMISSED_KEY)) !== null;
}

export function writeCarePromptDismissal(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(DISMISSED_KEY, 'true');
}

import type { KeyValueStorage } from '../device/types';

const STORAGE_KEY = 'disclaimerAccepted';

export async function readDisclaimerAcceptance(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(STORAGE_KEY)) !== null;
}

export function writeDisclaimerAcceptance(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(STORAGE_KEY, 'true');
}

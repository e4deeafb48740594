/** What the phone remembers about signing in, apart from the session itself. */
import type { KeyValueStorage } from '../device/types';

export type CodePurpose = 'resetPassword' | 'confirmEmail';

export interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  /** Epoch milliseconds. */
  sentAt: number;
}

interface AccountValues {
  disclaimerAccepted: boolean;
  /** The first year in which the child that this phone refused may be old enough. */
  ageRefusedUntilYear: number;
  /** Apple gives the name only once, so it is kept until a sign-in succeeds. */
  appleGivenName: string;
  lastCodeRequest: CodeRequest;
}

export async function readAccountValue<Key extends keyof AccountValues>(
  storage: KeyValueStorage,
  key: Key,
): Promise<AccountValues[Key] | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

/** Null removes the value. */
export function writeAccountValue<Key extends keyof AccountValues>(
  storage: KeyValueStorage,
  key: Key,
  value: AccountValues[Key] | null,
): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}

/** Removes every stored item but the age refusal, which belongs to the phone. */
export async function clearMemberStorage(storage: KeyValueStorage): Promise<void> {
  const refusedUntilYear = await readAccountValue(storage, 'ageRefusedUntilYear');
  await storage.clear();
  await writeAccountValue(storage, 'ageRefusedUntilYear', refusedUntilYear);
}

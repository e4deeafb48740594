import type { DeviceAdapters } from '../device/types';
import type { Session, User } from '../types/api';
import type { Services } from '.';
import { clearMemberStorage } from './accountStorage';
import { readUnsentMessages } from './database/chat';
import { readDocument, writeDocument } from './database/documents';
import { eraseDatabase } from './database/erase';
import { migrateDatabase } from './database/migrations';
import { countChanges, readOutbox } from './sync/outboxStorage';

/** An account whose data is on this phone. */
export interface RetainedAccount extends Pick<User, 'id' | 'email'> {
  /** The changes and messages that the server does not have. */
  unsentCount: number;
}

export async function readRetainedAccount(device: DeviceAdapters): Promise<RetainedAccount | null> {
  const [user, outbox, messages] = await Promise.all([
    readDocument(device.database, 'user'),
    readOutbox(device.keyValueStorage),
    readUnsentMessages(device.database),
  ]);
  return (
    user && { id: user.id, email: user.email, unsentCount: countChanges(outbox) + messages.length }
  );
}

/** Resolves to the member who is signed in on this phone, if any. */
export async function openLocalSession({ device, tokens }: Services): Promise<User | null> {
  // Overwrites each row as it is deleted. The setting lasts for this connection only.
  await device.database.query('PRAGMA secure_delete = ON');
  await migrateDatabase(device.database);
  const [user, hasTokens] = await Promise.all([
    readDocument(device.database, 'user'),
    tokens.load(),
  ]);
  // The stored user is the install marker: the iOS keychain outlives an uninstall, SQLite does not.
  if (hasTokens && !user) {
    await tokens.clear();
  }
  return hasTokens ? user : null;
}

/** Removes everything about the member from the phone. */
export async function eraseLocalSession({ device, tokens, locks }: Services): Promise<void> {
  await tokens.clear();
  await Promise.all([
    eraseDatabase(device.database),
    device.photoFiles.removeAll(),
    locks.keyValueStorage(() => clearMemberStorage(device.keyValueStorage)),
    locks.reminders(() => device.notifications.replaceAll([])),
  ]);
}

/** Keeps stored data, unsent changes included, only when it belongs to the same member. */
export async function saveLocalSession(services: Services, session: Session): Promise<void> {
  const { database } = services.device;
  const previousUser = await readDocument(database, 'user');
  if (previousUser?.id !== session.user.id) {
    await eraseLocalSession(services);
  }
  await writeDocument(database, 'user', session.user);
  await services.tokens.save(session);
}

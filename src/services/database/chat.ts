import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { ChatMessage } from '../../types/api';
import { CHAT_PAGE_SIZE } from '../api/chat';

/** A member's message that the server has not confirmed. */
export interface UnsentMessage extends Pick<ChatMessage, 'id' | 'text' | 'createdAt'> {
  /** `createdAt` of the newest confirmed message when this was sent. The phone's clock may differ. */
  previousCreatedAt?: string;
  /** True if the request may have reached the server. */
  wasPosted?: boolean;
}

/** Reads one page, newest first: the newest page, or the one before `olderThan`. */
export async function readChatPage(
  database: SqlDatabase,
  olderThan?: ChatMessage,
): Promise<ChatMessage[]> {
  const rows = await database.query<{ json: string }>(
    'SELECT json FROM chat_messages WHERE created_at < ? ORDER BY created_at DESC LIMIT ?',
    [olderThan ? Date.parse(olderThan.createdAt) : Number.MAX_SAFE_INTEGER, CHAT_PAGE_SIZE],
  );
  return rows.map((row) => JSON.parse(row.json));
}

/** Stores confirmed messages and removes their unsent copies, in one transaction. */
export function writeChatMessages(database: SqlDatabase, messages: ChatMessage[]): Promise<void> {
  return database.executeBatch([
    ...messages.map(
      (message): SqlStatement => [
        'INSERT OR REPLACE INTO chat_messages VALUES (?, ?, ?)',
        [message.id, Date.parse(message.createdAt), JSON.stringify(message)],
      ],
    ),
    [
      `DELETE FROM unsent_chat_messages
       WHERE EXISTS (SELECT 1 FROM chat_messages WHERE id = unsent_chat_messages.id)`,
    ],
  ]);
}

/** Newest first. */
export async function readUnsentMessages(database: SqlDatabase): Promise<UnsentMessage[]> {
  const rows = await database.query<{ json: string }>(
    'SELECT json FROM unsent_chat_messages ORDER BY rowid DESC',
  );
  return rows.map((row) => JSON.parse(row.json));
}

export function writeUnsentMessage(database: SqlDatabase, message: UnsentMessage): Promise<void> {
  return database.executeBatch([
    [
      'INSERT OR REPLACE INTO unsent_chat_messages VALUES (?, ?)',
      [message.id, JSON.stringify(message)],
    ],
  ]);
}

export function deleteUnsentMessage(database: SqlDatabase, id: string): Promise<void> {
  return database.executeBatch([['DELETE FROM unsent_chat_messages WHERE id = ?', [id]]]);
}

/** A short log of errors for support. It holds no messages, since they can quote a member's text. */
import type { KeyValueStorage } from '../device/types';
import { ApiError } from '../utils/ApiError';

const ERROR_LOG_KEY = 'errorLog';
const MAX_ENTRY_COUNT = 50;
const MAX_FRAME_COUNT = 4;
const IDENTIFIER_PATTERN = /^\w{1,40}$/;
// The function name and position of "at name (location:line:column)", without the location.
const STACK_FRAME_PATTERN = /^\s+at ([\w.<>]+) \(.*?(:\d+:\d+)\)$/gm;

export interface ErrorLogEntry {
  /** The time of the latest occurrence. */
  occurredAt: string;
  occurrenceCount: number;
  signature: string;
}

function getErrorSignature(error: unknown): string {
  if (error instanceof ApiError) {
    return `ApiError ${error.code} ${error.status ?? 'without a response'}`;
  }
  const { name, code, stack }: { name?: unknown; code?: unknown; stack?: unknown } = Object(error);
  const identifiers = [name ?? typeof error, code]
    .map((value) => String(value ?? ''))
    .filter((value) => IDENTIFIER_PATTERN.test(value));
  const frames = [...String(stack).matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position]) => `at ${functionName}${position}`);
  return [...identifiers, ...frames].join(' ');
}

/** Resolves to the entries, newest first. */
export async function readErrorLog(storage: KeyValueStorage): Promise<ErrorLogEntry[]> {
  return JSON.parse((await storage.getItem(ERROR_LOG_KEY)) ?? '[]');
}

/** Being offline or signed out is not a fault. */
function isExpectedError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === 401 || ['offline', 'cancelled'].includes(error.code))
  );
}

/** A repeated error updates its entry, so that retries cannot push other errors out. */
export async function appendToErrorLog(storage: KeyValueStorage, error: unknown): Promise<void> {
  if (isExpectedError(error)) {
    return;
  }
  const signature = getErrorSignature(error);
  const entries = await readErrorLog(storage);
  const previousEntry = entries.find((entry) => entry.signature === signature);
  const newEntry: ErrorLogEntry = {
    occurredAt: new Date().toISOString(),
    occurrenceCount: (previousEntry?.occurrenceCount ?? 0) + 1,
    signature,
  };
  const keptEntries = [newEntry, ...entries.filter((entry) => entry !== previousEntry)];
  await storage.setItem(ERROR_LOG_KEY, JSON.stringify(keptEntries.slice(0, MAX_ENTRY_COUNT)));
}

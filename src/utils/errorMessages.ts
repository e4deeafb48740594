import { getErrorCode } from '../services/api/ApiError';

export const OFFLINE_MESSAGE = "You're offline. Check your connection and try again.";

const COMMON_MESSAGES: Record<string, string> = {
  offline: OFFLINE_MESSAGE,
  timeout: 'That took too long. Check your connection and try again.',
  rate_limited: 'Too many tries for now. Please wait a little, then try again.',
};

/** Turns an error into the member's words. `messages` adds or overrides codes. */
export function describeError(error: unknown, messages: Record<string, string> = {}): string {
  const code = getErrorCode(error);
  return messages[code] ?? COMMON_MESSAGES[code] ?? 'Something went wrong. Please try again.';
}

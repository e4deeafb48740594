import LIMITS from '../config/accountLimits.generated.json';
import type { ErrorCode, FieldErrorCode } from '../types/api';

/** The codes of a request that the API did not answer. */
export type ConnectionErrorCode = 'offline' | 'unreachable' | 'timeout' | 'cancelled';

const OUTAGE_MESSAGE = 'Aglow is having trouble on our side. Please try again in a few minutes.';
const OUTDATED_APP_MESSAGE = "We couldn't read that request. Update Aglow, then try again.";
const UNREADABLE_PHOTO_MESSAGE = "We couldn't read that photo. Take or choose another one.";
const LARGE_PHOTO_MESSAGE = 'That photo is too large. Take or choose a smaller one.';

export const OFFLINE_MESSAGE = "You're offline. Check your connection and try again.";
export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** Each message names the cause, then the next step. */
const ERROR_MESSAGES: Record<ErrorCode | ConnectionErrorCode, string> = {
  bad_request: OUTDATED_APP_MESSAGE,
  body_too_large: "That's too much to send at once. Try something shorter or smaller.",
  cancelled: 'Your session ended before that finished. Sign in, then try again.',
  chat_limit: "You've used today's messages. You can chat again tomorrow.",
  code_expired: 'That code has expired, was used or had too many tries. Ask for a new one.',
  database_unavailable: OUTAGE_MESSAGE,
  email_taken: 'That email already has an account. Sign in with it, or use another email.',
  internal_error: OUTAGE_MESSAGE,
  invalid_code: "That code isn't right. Check the newest email, or ask for a new code.",
  invalid_credentials: "That email and password don't match. Try again, or reset your password.",
  invalid_identity: "We couldn't confirm that account. Please try again.",
  invalid_receipt:
    "We couldn't verify that purchase. If you were charged, try Restore purchase later.",
  method_not_allowed: OUTDATED_APP_MESSAGE,
  not_found: "That's no longer in your account. Go back and pull down to refresh.",
  offline: OFFLINE_MESSAGE,
  ownership_attempts_exhausted:
    "That's all the tries for a name and birth year. Use the password, or start a new account.",
  ownership_proof_incorrect: "That doesn't match the account. Check it and try again.",
  ownership_proof_required: "That email was never confirmed. Show us it's your account first.",
  photo_consent_required: 'We need your permission to measure a photo. Open Scan to give it.',
  photo_corrupt: UNREADABLE_PHOTO_MESSAGE,
  photo_empty: UNREADABLE_PHOTO_MESSAGE,
  photo_too_large: LARGE_PHOTO_MESSAGE,
  photo_too_many_pixels: LARGE_PHOTO_MESSAGE,
  photo_unsupported_format: "We can't open that kind of file. Choose a JPEG, PNG or WebP photo.",
  plan_exists: 'You already have a plan under way. Find it in the Plan tab.',
  premium_required: 'That needs Premium. See the plans in Settings.',
  provider_not_configured: "That way to sign in isn't available. Use your email instead.",
  provider_unavailable: "We can't reach that sign-in service. Please try again in a moment.",
  purchase_owned_by_another_account:
    'This subscription belongs to another Aglow account. Sign in to that one to use it.',
  rate_limited: 'Too many tries for now. Please wait a little, then try again.',
  scan_attempt_limit: "That's all the scan tries for today. Please try again tomorrow.",
  scan_limit: "You've no scans left for now. Open Scan to see when the next one is ready.",
  scan_not_done: "That scan isn't finished yet. Wait for its result, then try again.",
  storage_unavailable: "We can't reach your photos right now. Please try again in a few minutes.",
  store_unavailable: "We can't reach the store right now. Please try again in a few minutes.",
  timeout: 'That took too long. Check your connection and try again.',
  unauthorized: 'Your session has ended. Please sign in again.',
  unreachable: "We can't reach Aglow right now. Please try again in a few minutes.",
  validation_failed: "Something you entered doesn't look right. Check it and try again.",
};

const FIELD_ERROR_MESSAGES: Record<FieldErrorCode, string> = {
  adults_only: 'That question is for adults only. Leave it unanswered.',
  immutable: "That was already set on another phone and can't be changed. Carry on with it.",
  incorrect: "That doesn't match. Check it and try again.",
  invalid: ERROR_MESSAGES.validation_failed,
  required: 'Something is missing. Fill it in and try again.',
  taken: 'That is already in use. Try another.',
  too_long: "That's too long. Shorten it and try again.",
  too_short: "That's too short. Add to it and try again.",
  too_young: `Aglow is for ages ${LIMITS.minAge} and up. Please come back then.`,
};

type Messages = Partial<Record<string, string>>;

interface CodedError {
  code?: string;
  fieldErrors?: Record<string, string>;
}

/** Turns an error into the member's words. `messages` overrides the words of some codes. */
export function describeError(error: unknown, messages: Messages = {}): string {
  const { code = '', fieldErrors = {} } = (error ?? {}) as CodedError;
  const [fieldCode = ''] = code === 'validation_failed' ? Object.values(fieldErrors) : [];
  return (
    messages[code] ??
    (FIELD_ERROR_MESSAGES as Messages)[fieldCode] ??
    (ERROR_MESSAGES as Messages)[code] ??
    UNEXPECTED_ERROR_MESSAGE
  );
}

/** The account forms' checks. Each returns a message for the member, or undefined when valid. */
import LIMITS from '../config/accountLimits.generated.json';

// Catches slips only; the server decides what an address is.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const DIGIT_PATTERN = /\p{Nd}/u;
// Direction marks and zero-width spaces, which come along when an address is copied.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
// Anything but format characters, marks, spaces, the Hangul fillers and the empty Braille pattern.
const VISIBLE_CHARACTER_PATTERN = /[^\p{Cf}\p{M}\p{Z}\s\u115f\u1160\u3164\uffa0\u2800]/u;

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';
export const INVALID_BIRTH_YEAR_MESSAGE = 'Enter the year you were born, in four digits.';

/** Counts code points, as the server does; `length` would count an emoji twice. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Unicode stores the digits of every script in runs of ten, from zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Returns the digits of `text`, in any script, as 0 to 9 and without anything else. */
export function extractDigits(text: string): string {
  return Array.from(text)
    .filter((character) => DIGIT_PATTERN.test(character))
    .map(getDigitValue)
    .join('');
}

export function removeFormatCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTER_PATTERN, '');
}

/** Returns the address as the server stores it. */
export function normaliseEmail(text: string): string {
  return removeFormatCharacters(text).trim().toLowerCase();
}

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

export function validateEmail(text: string): string | undefined {
  const email = normaliseEmail(text);
  if (email === '') {
    return 'Enter your email.';
  }
  const isValid = email.length <= LIMITS.maxEmailLength && EMAIL_PATTERN.test(email);
  return isValid ? undefined : INVALID_EMAIL_MESSAGE;
}

function validatePasswordLimit(password: string): string | undefined {
  return countCharacters(password) > LIMITS.maxPasswordLength
    ? `A password has at most ${LIMITS.maxPasswordLength} characters.`
    : undefined;
}

export function validateCurrentPassword(password: string): string | undefined {
  return password === '' ? 'Enter your password.' : validatePasswordLimit(password);
}

export function validateNewPassword(password: string): string | undefined {
  return countCharacters(password) < LIMITS.minPasswordLength
    ? `Use at least ${LIMITS.minPasswordLength} characters.`
    : validatePasswordLimit(password);
}

export function validateCode(code: string): string | undefined {
  return code.length === LIMITS.codeLength
    ? undefined
    : `Enter the ${LIMITS.codeLength} digits from the email.`;
}

export function validateDisplayName(text: string): string | undefined {
  const characterCount = countCharacters(text.trim().normalize('NFC'));
  if (isBlank(text)) {
    return 'Enter a name.';
  }
  return characterCount > LIMITS.maxDisplayNameLength
    ? `Use ${LIMITS.maxDisplayNameLength} characters or fewer.`
    : undefined;
}

export function validateOptionalName(text: string): string | undefined {
  return isBlank(text) ? undefined : validateDisplayName(text);
}

export function validateBirthYear(text: string, currentYear: number): string | undefined {
  const year = Number(text);
  return year >= LIMITS.minBirthYear && year <= currentYear
    ? undefined
    : INVALID_BIRTH_YEAR_MESSAGE;
}

/** Whether the year alone cannot tell if the member has reached the minimum age. */
export function isBirthdayDecisive(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear === LIMITS.minAge;
}

export function isOldEnough(
  birthYear: number,
  currentYear: number,
  hasHadBirthday: boolean,
): boolean {
  return currentYear - birthYear - (hasHadBirthday ? 0 : 1) >= LIMITS.minAge;
}

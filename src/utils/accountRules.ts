/** The account forms' checks. Each returns a message for the member, or undefined when valid. */
import LIMITS from '../config/accountLimits.generated.json';

// Catches slips only; the server decides what an address is.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
// The code point of zero in the digits that keypads type: Latin, Arabic, Persian, Devanagari,
// Bengali and full-width.
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';
export const INVALID_BIRTH_YEAR_MESSAGE = 'Enter the year you were born, in four digits.';

/** Counts code points, as the server does; `length` would count an emoji twice. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the digits of `text` as 0 to 9, without anything else. */
export function extractDigits(text: string): string {
  return Array.from(text)
    .flatMap((character) => ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero))
    .filter((digit) => digit >= 0 && digit <= 9)
    .join('');
}

export function validateEmail(text: string): string | undefined {
  const email = text.trim();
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
  if (characterCount === 0) {
    return 'Tell us what to call you.';
  }
  return characterCount > LIMITS.maxDisplayNameLength
    ? `Use ${LIMITS.maxDisplayNameLength} characters or fewer.`
    : undefined;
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

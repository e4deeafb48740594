import {
  extractDigits,
  isOldEnough,
  validateBirthYear,
  validateDisplayName,
  validateEmail,
  validateNewPassword,
} from './accountRules';

test.each([
  ' Maya@Example.com ',
  'maya+glow@mail.example.co.uk',
  'zoë@exämple.com',
  '\u202amaya@example.com\u202c\u200f',
])('accepts the email %p', (email) => {
  expect(validateEmail(email)).toBeUndefined();
});

test.each(['', 'maya', 'maya@example', 'ma ya@example.com', 'maya@example.com.'])(
  'refuses the email %p',
  (email) => {
    expect(validateEmail(email)).toBeDefined();
  },
);

test.each([
  [7, false],
  [8, true],
  [200, true],
  [201, false],
])('a new password of %i emoji is valid: %p', (characterCount, expected) => {
  expect(validateNewPassword('🌸'.repeat(characterCount)) === undefined).toBe(expected);
});

test('an accented letter counts once in a name', () => {
  expect(validateDisplayName('e\u0301'.repeat(40))).toBeUndefined();
});

test.each(['  ', '\u3164', '\u2800 \u200b', 'x'.repeat(41)])('refuses the name %p', (name) => {
  expect(validateDisplayName(name)).toBeDefined();
});

test.each(['', '98', '1899', '2031'])('refuses the birth year %p in 2030', (text) => {
  expect(validateBirthYear(text, 2030)).toBeDefined();
});

test.each([
  [2016, false, true],
  [2017, true, true],
  [2017, false, false],
  [2018, true, false],
])('born in %i, birthday passed: %p, old enough in 2030: %p', (year, hasHadBirthday, expected) => {
  expect(isOldEnough(year, 2030, hasHadBirthday)).toBe(expected);
});

test.each(['Code: 190 258', '١٩٠٢٥٨', '१९०२५८', '１９０２５８', '๑๙๐๒๕๘', '𝟷𝟿𝟶𝟸𝟻𝟾'])(
  'reads the digits of %p',
  (text) => {
    expect(extractDigits(text)).toBe('190258');
  },
);

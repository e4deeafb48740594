import { createUser } from '../../dev/fakeApi/samples';
import { countCharacters, createPrompts } from './chat';

const CONTEXT = { user: createUser(), hasScan: true, hasActivePlan: true, hour: 20 };

test('an emoji counts as one character, and outer spaces as none', () => {
  expect(countCharacters(' a🌞\n')).toBe(2);
});

test.each([
  [1, "What's left tonight?"],
  [7, "What's left this morning?"],
  [14, "What's left today?"],
  [20, "What's left tonight?"],
])('at hour %i the first prompt is %s', (hour, expectedPrompt) => {
  expect(createPrompts({ ...CONTEXT, hour })[0]).toBe(expectedPrompt);
});

test('no prompt mentions scores while they are hidden', () => {
  const prompts = createPrompts({ ...CONTEXT, user: createUser({ hideScores: true }) });

  expect(prompts.join()).not.toMatch(/score/);
});

test('a new member is not prompted about a scan or a plan', () => {
  const prompts = createPrompts({ ...CONTEXT, hasScan: false, hasActivePlan: false });

  expect(prompts.join()).not.toMatch(/score|left/);
});

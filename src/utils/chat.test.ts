import { createUser } from '../../dev/fakeApi/samples';
import { countCharacters, createPrompts } from './chat';

const CONTEXT = { user: createUser(), hasScan: true, dueSlot: 'night' as const };

test('an emoji counts as one character, and outer spaces as none', () => {
  expect(countCharacters(' a🌞\n')).toBe(2);
});

test.each([
  ['morning', "What's left this morning?"],
  ['night', "What's left tonight?"],
] as const)('when the %s routine is due, the first prompt is %s', (dueSlot, expectedPrompt) => {
  expect(createPrompts({ ...CONTEXT, dueSlot })[0]).toBe(expectedPrompt);
});

test('no prompt mentions scores while they are hidden', () => {
  const prompts = createPrompts({ ...CONTEXT, user: createUser({ hideScores: true }) });

  expect(prompts.join()).not.toMatch(/score/);
});

test('a new member is not prompted about a scan or a plan', () => {
  const prompts = createPrompts({ ...CONTEXT, hasScan: false, dueSlot: null });

  expect(prompts.join()).not.toMatch(/score|left/);
});

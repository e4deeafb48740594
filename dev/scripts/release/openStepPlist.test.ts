import { parseOpenStepPlist } from './openStepPlist';

test('parses dictionaries, arrays, quoted strings and comments', () => {
  const text = '// header\n{ files = (A1 /* a.swift */, "b \\"c\\"", ); path = a/b.swift; }\n';
  expect(parseOpenStepPlist(text)).toEqual({ files: ['A1', 'b "c"'], path: 'a/b.swift' });
});

test.each([
  ['a missing semicolon', '{ a = b }'],
  ['a repeated key', '{ a = b; a = c; }'],
  ['an unclosed dictionary', '{ a = b;'],
  ['a merge conflict marker', '<<<<<<< HEAD\n{ }'],
])('refuses %s', (_fault, text) => {
  expect(() => parseOpenStepPlist(text)).toThrow(SyntaxError);
});

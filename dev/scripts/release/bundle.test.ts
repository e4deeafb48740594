import { resolve } from 'node:path';

import { assertNoDevCode } from './bundle';

function createSourceMap(path: string, contents = '') {
  return { sources: [resolve('index.js'), resolve(path)], sourcesContent: ['', contents] };
}

test('app code passes', () => {
  expect(() => assertNoDevCode(createSourceMap('src/device/billing.ts'))).not.toThrow();
});

test.each(['dev/standIns/billing.ts', 'node_modules/sql.js/index.js'])('%s fails', (path) => {
  expect(() => assertNoDevCode(createSourceMap(path))).toThrow(path);
});

test.each(["post('/dev/logins')", "'dev:yearly'", "'maya@example.com'"])('%s fails', (contents) => {
  expect(() => assertNoDevCode(createSourceMap('src/login.ts', contents))).toThrow('test login');
});

test('a source map with unknown paths fails instead of passing unchecked', () => {
  const sourceMap = { sources: ['/elsewhere/index.js'], sourcesContent: [''] };
  expect(() => assertNoDevCode(sourceMap)).toThrow('does not list index.js');
});

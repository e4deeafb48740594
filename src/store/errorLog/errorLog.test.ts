import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { ApiError } from '../../utils/ApiError';
import { reportError } from '../../utils/reportError';
import { getErrorReport } from './thunks';

async function reportErrors(errors) {
  const environment = await createSignedInEnvironment();
  const store = await launchStore(environment);
  errors.forEach((error) => reportError(error));
  return { environment, store, report: await store.dispatch(getErrorReport()) };
}

test('a failed request is logged by its code and status', async () => {
  const { report } = await reportErrors([new ApiError('internal_error', 'failed', 500)]);

  expect(report).toContain('ApiError internal_error 500');
});

test('a programming error is logged by its type and function', async () => {
  function readRows() {
    return new TypeError('rows is undefined');
  }

  const { report } = await reportErrors([readRows()]);

  expect(report).toMatch(/TypeError at readRows:\d+:\d+/);
});

test.each([
  new SyntaxError('Unexpected token in "member@example.com"'),
  new ApiError('invalid_request', 'member@example.com is invalid', 422),
  { code: 'member@example.com' },
  'member@example.com',
])("the log omits the member's text in %p", async (error) => {
  const { report } = await reportErrors([error]);

  expect(report).not.toContain('member');
});

test('a repeated error takes one line', async () => {
  const { report } = await reportErrors(Array(3).fill(new ApiError('timeout', 'timed out')));

  expect(report.split('\n').slice(1)).toEqual([expect.stringContaining('(3×) ApiError timeout')]);
});

test('the log keeps the newest 50 errors', async () => {
  const errors = Array.from({ length: 60 }, (_, index) => ({ code: `code_${index}` }));

  const { report } = await reportErrors(errors);

  const lines = report.split('\n').slice(1);
  expect(lines).toHaveLength(50);
  expect(lines[0]).toContain('code_59');
});

test('the log survives a restart', async () => {
  const { environment, store, report } = await reportErrors([new TypeError('failed')]);
  store.stop();

  const restartedStore = await launchStore(environment);

  expect(await restartedStore.dispatch(getErrorReport())).toBe(report);
});

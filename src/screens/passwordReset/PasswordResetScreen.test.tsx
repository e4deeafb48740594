import { screen } from '@testing-library/react-native';

import { FAKE_CODE } from '../../../dev/fakeApi/routes/accounts';
import { createGuestEnvironment, fillField, pressControl } from '../../../dev/testing/forms';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';

const EMAIL = 'member@example.com';

async function requestCode() {
  const environment = await createGuestEnvironment();
  await renderApp(environment);
  await fillField('Email', EMAIL);
  await pressControl('Forgot password?');
  await pressControl('Send code');
  return environment;
}

async function submitCode(code: string) {
  await fillField('Code', code);
  await fillField('New password', 'a new password');
  await pressControl('Save and sign in');
}

test('the code and a new password sign the member in', async () => {
  await requestCode();

  await submitCode(FAKE_CODE);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a wrong code is shown beside its field', async () => {
  await requestCode();

  await submitCode('000000');

  expect(await screen.findByHintText(/code isn't right/)).toBe(screen.getByLabelText('Code'));
});

test('a pasted code keeps only its digits', async () => {
  await requestCode();

  await fillField('Code', ' 123 456\n');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

test('the code cannot be resent at once', async () => {
  await requestCode();

  expect(await screen.findByRole('button', { name: /Resend code in/ })).toBeDisabled();
});

test('the code can be resent after a minute in the background', async () => {
  startFakeClock('2027-03-01T08:00:00Z');
  const { api } = await requestCode();
  await screen.findByLabelText('Code');
  jest.setSystemTime(Date.now() + 60_000);
  await advanceClock(1000);

  await pressControl('Resend code');

  expect(api.requestLog.filter((name) => name === 'POST /auth/code')).toHaveLength(2);
});

test('a mistyped email can be corrected', async () => {
  await requestCode();

  await pressControl('Use a different email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('the code can be entered after a restart, without a new one', async () => {
  const environment = await requestCode();
  screen.unmount();
  await renderApp(environment);

  await pressControl('Forgot password?');
  await submitCode(FAKE_CODE);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a code requested elsewhere can be entered', async () => {
  const environment = await createGuestEnvironment();
  await renderApp(environment);
  await fillField('Email', EMAIL);
  await pressControl('Forgot password?');

  await pressControl('I already have a code');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  expect(environment.api.requestLog).not.toContain('POST /auth/code');
});

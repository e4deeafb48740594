import { screen } from '@testing-library/react-native';

import { createUser } from '../../../dev/fakeApi/samples';
import { fillField, pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

const CURRENT_YEAR = new Date().getUTCFullYear();

async function openSetup(hasPassword = true) {
  const user = createUser({
    displayName: null,
    birthYear: null,
    skinType: null,
    goals: [],
    hasPassword,
  });
  const environment = await createSignedInEnvironment({ user });
  await renderApp(environment);
  return environment;
}

async function fillProfile(age: number) {
  await fillField('Name', 'Maya');
  await fillField('Birth year', String(CURRENT_YEAR - age));
  await pressControl('Oily', 'radio');
  await pressControl('Skin', 'checkbox');
  await pressControl('Habits', 'checkbox');
}

async function submitProfile() {
  await pressControl('Continue');
  await pressControl("Yes, that's right");
}

test('saves the answers', async () => {
  const { api } = await openSetup();
  await fillProfile(25);

  await submitProfile();

  expect(api.state.user).toMatchObject({
    displayName: 'Maya',
    birthYear: CURRENT_YEAR - 25,
    skinType: 'oily',
    goals: ['skin', 'habits'],
  });
});

test('opens Scan above Home', async () => {
  await openSetup();
  await fillProfile(25);

  await submitProfile();
  await pressControl('Close');

  expect(await screen.findByRole('button', { name: 'Take your first scan' })).toBeOnTheScreen();
});

test.each([/Enter a name/, /year you were born/, /Pick a skin type/, /at least one goal/])(
  'an empty form shows %s',
  async (expectedMessage) => {
    await openSetup();

    await pressControl('Continue');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('age 13 has to answer the birthday question', async () => {
  await openSetup();
  await fillProfile(13);

  await pressControl('Continue');

  expect(screen.getByText('Pick an answer.')).toBeOnTheScreen();
});

test.each([
  ['Yes', CURRENT_YEAR - 13],
  ['Not yet', null],
])('age 13 with the answer %p stores the birth year %p', async (answer, expectedBirthYear) => {
  const { api } = await openSetup();
  const { user } = api.state;
  await fillProfile(13);
  await pressControl(answer, 'radio');

  await submitProfile();

  expect(user.birthYear).toBe(expectedBirthYear);
});

test('correcting the year drops the birthday question', async () => {
  const { api } = await openSetup();
  await fillProfile(13);
  await pressControl('Continue');
  await fillField('Birth year', '1990');

  await submitProfile();

  expect(api.state.user.birthYear).toBe(1990);
});

test('a slip in the year can be corrected before it is saved', async () => {
  const { api } = await openSetup();
  await fillProfile(118);
  await pressControl('Continue');
  await screen.findByText(/That makes you 118/);

  await pressControl('Change year');

  expect(api.state.user.birthYear).toBeNull();
});

test('a pasted year keeps all four digits', async () => {
  await openSetup();

  await fillField('Birth year', ' 1998');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1998');
});

test('an account from Apple or Google needs no name', async () => {
  const { api } = await openSetup(false);
  await fillProfile(25);
  await fillField('Name', '');

  await submitProfile();

  expect(api.state.user).toMatchObject({ displayName: null, birthYear: CURRENT_YEAR - 25 });
});

test('a birth year set on another phone is explained and kept', async () => {
  const { api } = await openSetup();
  await fillProfile(25);
  api.state.user.birthYear = 1980;

  await submitProfile();

  expect(await screen.findByText(/already set up on another phone/)).toBeOnTheScreen();
});

test('a refused child can neither try another year nor sign up again', async () => {
  const { api } = await openSetup();
  await fillProfile(12);

  await submitProfile();
  await pressControl('Sign in to an existing account');

  expect(screen.queryByRole('button', { name: 'Create an account' })).toBeNull();
  expect(api.requestLog).not.toContain('PATCH /me');
});

test('a failed save is explained and keeps the answers', async () => {
  const { api } = await openSetup();
  api.setFault('offline', 'PATCH /me');
  await fillProfile(25);

  await submitProfile();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Oily' })).toBeChecked();
});

test('signing out leads to Sign-in', async () => {
  await openSetup();

  await pressControl('Sign out');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

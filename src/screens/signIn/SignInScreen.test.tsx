import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FAKE_PASSWORD } from '../../../dev/fakeApi/routes/accounts';
import { createUser } from '../../../dev/fakeApi/samples';
import { createFakeIdentityProviders } from '../../../dev/standIns/identityProviders';
import { createGuestEnvironment, fillField, pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

const EMAIL = 'member@example.com';

async function openSignIn() {
  const environment = await createGuestEnvironment();
  await renderApp(environment);
  return environment;
}

async function fillCredentials(email = EMAIL, password = FAKE_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
}

function findHome() {
  return screen.findByRole('tab', { name: 'Today', selected: true });
}

describe('with an email', () => {
  test('a returning member lands on Home', async () => {
    await openSignIn();
    await fillCredentials();

    await pressControl('Sign in');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('a new member lands on Profile Setup', async () => {
    await openSignIn();
    await pressControl('Create an account');
    await fillCredentials('new@example.com');

    await pressControl('Create account');

    expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
  });

  test('empty fields get their own errors and send nothing', async () => {
    const { api } = await openSignIn();

    await pressControl('Sign in');

    expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.requestLog).not.toContain('POST /auth/login');
  });

  test('a wrong password is shown beside its field', async () => {
    await openSignIn();
    await fillCredentials(EMAIL, 'wrong');

    await pressControl('Sign in');

    expect(await screen.findByHintText(/don't match/)).toBe(screen.getByLabelText('Password'));
  });

  test('switching to sign-up applies the minimum password length', async () => {
    await openSignIn();
    await fillCredentials('new@example.com', 'short');
    await pressControl('Create an account');

    await pressControl('Create account');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('a taken email can switch to sign-in without retyping', async () => {
    await openSignIn();
    await pressControl('Create an account');
    await fillCredentials();
    await pressControl('Create account');
    await screen.findByText(/already has an account/);

    await pressControl('I have an account');
    await pressControl('Sign in');

    expect(await findHome()).toBeOnTheScreen();
  });

  test.each([
    ['offline', /You're offline/],
    ['429', /Too many tries/],
    ['500', /trouble on our side/],
    ['outage', /can't reach Aglow/],
  ] as const)('the fault %s is explained and keeps the input', async (fault, expectedMessage) => {
    const { api } = await openSignIn();
    api.setFault(fault);
    await fillCredentials();

    await pressControl('Sign in');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_PASSWORD);
  });

  test('submitting twice sends one request', async () => {
    const { api } = await openSignIn();
    await fillCredentials();
    const passwordField = screen.getByLabelText('Password');

    await act(async () => {
      fireEvent(passwordField, 'submitEditing');
      fireEvent(passwordField, 'submitEditing');
    });
    await findHome();

    expect(api.requestLog.filter((name) => name === 'POST /auth/login')).toHaveLength(1);
  });

  test('the password can be shown', async () => {
    await openSignIn();

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('with a provider', () => {
  test('only a provider that both the build and the server have gets a button', async () => {
    const environment = await createGuestEnvironment({ identityProviders: ['google'] });
    environment.phone.device.identityProviders = createFakeIdentityProviders();

    await renderApp(environment);

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  test('a build without providers has no buttons', async () => {
    await openSignIn();
    await screen.findByText('Welcome back');

    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });

  test('the buttons appear when the phone reconnects', async () => {
    const environment = await createGuestEnvironment();
    environment.phone.device.identityProviders = createFakeIdentityProviders();
    environment.phone.setOnline(false);
    await renderApp(environment);
    await screen.findByText(/You're offline/);

    act(() => environment.phone.setOnline(true));

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  });

  test("the email form is disabled while the provider's sign-in is pending", async () => {
    const environment = await createGuestEnvironment();
    environment.phone.device.identityProviders = { apple: { signIn: () => new Promise(() => {}) } };
    await renderApp(environment);

    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Apple' }));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test('an unconfirmed account opens once its password is given', async () => {
    const environment = await createGuestEnvironment({
      user: createUser({ isEmailConfirmed: false }),
    });
    environment.phone.device.identityProviders = createFakeIdentityProviders();
    await renderApp(environment);
    await pressControl('Continue with Apple');
    await fillField('Aglow password', FAKE_PASSWORD);

    await pressControl('Open my account');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('cancelling sends nothing and shows no error', async () => {
    const environment = await createGuestEnvironment();
    environment.phone.device.identityProviders = { apple: { signIn: async () => null } };
    await renderApp(environment);

    await pressControl('Continue with Apple');

    expect(environment.api.requestLog).not.toContain('POST /auth/apple');
    expect(screen.queryByText(/try again/)).toBeNull();
  });
});

test('an expired session is explained, also after a restart', async () => {
  const environment = await createSignedInEnvironment();
  Object.assign(environment.api.state, { accessToken: 'revoked', refreshToken: null });
  await renderApp(environment);
  await screen.findByText(/Your session has ended/);
  screen.unmount();

  await renderApp(environment);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('an account deleted elsewhere leads to Welcome, which says so', async () => {
  const environment = await createSignedInEnvironment();
  Object.assign(environment.api.state, { accessToken: '', refreshToken: null, isDeleted: true });

  await renderApp(environment);

  expect(await screen.findByText(/Your account was deleted/)).toBeOnTheScreen();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('the %s link opens %s', async (label, expectedPath) => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await openSignIn();

  await pressControl(label, 'link');

  expect(openUrl).toHaveBeenLastCalledWith(expectedPath);
});

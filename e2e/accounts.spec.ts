import type { Page } from '@playwright/test';

import { createFakeIdentityProviders } from '../dev/standIns/identityProviders';
import {
  acceptDisclaimer,
  fillCredentials,
  fillProfile,
  getField,
  readMailedCode,
} from './support/accounts';
import { callApi, createEmail, Member } from './support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  setAirplaneMode,
  test,
} from './support/preview';

async function openSignUp(page: Page) {
  await openApp(page);
  await acceptDisclaimer(page);
}

async function openSignIn(page: Page) {
  await openSignUp(page);
  await pressButton(page, 'I have an account');
}

async function createMemberEmail() {
  return (await Member.create()).session.user.email!;
}

function getFirstScanButton(page: Page) {
  return page.getByRole('button', { name: 'Take your first scan' });
}

async function continueWithProvider(page: Page, label: 'Apple' | 'Google', email: string) {
  const name = label === 'Apple' ? 'apple' : 'google';
  const credential = await createFakeIdentityProviders(email, email)[name].signIn();
  await page.evaluate(
    (chosen) => {
      window.aglowPreview.device.identityProviders[chosen.name]!.signIn = async () =>
        chosen.credential;
    },
    { name, credential } as const,
  );
  await pressButton(page, `Continue with ${label}`);
}

test('check 1: a new account ends on "Take your first scan"', async ({ page }) => {
  await openSignUp(page);
  await fillCredentials(page, createEmail());
  await pressButton(page, 'Create account');
  await fillProfile(page);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Close');

  await expect(getFirstScanButton(page)).toBeVisible();
});

test('a returning member signs in, however the email is typed', async ({ page }) => {
  const email = await createMemberEmail();
  await openSignIn(page);
  await fillCredentials(page, ` ${email.toUpperCase()} `);

  await getField(page, 'Password').press('Enter');

  await expect(getFirstScanButton(page)).toBeVisible();
});

test('a wrong password is shown inline', async ({ page }) => {
  await openSignIn(page);
  await fillCredentials(page, await createMemberEmail(), 'not the password');

  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, "That email and password don't match.")).toBeVisible();
});

test('a taken email is shown inline', async ({ page }) => {
  await openSignUp(page);
  await fillCredentials(page, await createMemberEmail());

  await pressButton(page, 'Create account');

  await expect(getVisibleText(page, 'That email already has an account')).toBeVisible();
});

test('an email that only the server refuses is shown inline', async ({ page }) => {
  await openSignUp(page);
  await fillCredentials(page, 'maya..b@example.com');

  await pressButton(page, 'Create account');

  await expect(getVisibleText(page, 'Enter an email like')).toBeVisible();
});

test('a sign-in that failed offline works once reconnected', async ({ page }) => {
  await openSignIn(page);
  await fillCredentials(page, await createMemberEmail());
  await setAirplaneMode(page, true);
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await setAirplaneMode(page, false);

  await pressButton(page, 'Sign in');

  await expect(getFirstScanButton(page)).toBeVisible();
});

test('a mailed code resets the password', async ({ page }) => {
  const email = await createMemberEmail();
  await openSignIn(page);
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await getField(page, 'Code').fill(await readMailedCode(email));
  await getField(page, 'New password').fill('a new password');

  await pressButton(page, 'Save and sign in');

  await expect(getFirstScanButton(page)).toBeVisible();
  const session = await callApi('POST', '/auth/login', { email, password: 'a new password' });
  expect(session.user.email).toBe(email);
});

test('a reset elsewhere ends the session on this phone', async ({ page }) => {
  const member = await Member.create();
  const email = member.session.user.email!;
  await callApi('POST', '/auth/code', { email });
  await callApi('POST', '/auth/code/verify', { email, code: await readMailedCode(email) });

  await openApp(page, member);

  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
});

for (const label of ['Apple', 'Google'] as const) {
  test(`${label} creates an account`, async ({ page }) => {
    await openSignUp(page);

    await continueWithProvider(page, label, createEmail());

    await expect(getVisibleText(page, 'Make it yours')).toBeVisible();
  });

  test(`${label} joins the account that has its email`, async ({ page }) => {
    await openSignUp(page);

    await continueWithProvider(page, label, await createMemberEmail());

    await expect(getFirstScanButton(page)).toBeVisible();
  });
}

test('an edited profile reaches the server', async ({ page }) => {
  const member = await Member.create();
  await openApp(page, member);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Edit profile');
  await getField(page, 'Name').fill(' Zoë 🌸 ');

  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Zoë 🌸')).toBeVisible();
  expect((await member.call('GET', '/me')).displayName).toBe('Zoë 🌸');
});

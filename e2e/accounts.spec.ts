import type { Page } from '@playwright/test';

import { createFakeIdentityProviders } from '../dev/standIns/identityProviders';
import {
  acceptDisclaimer,
  fillCredentials,
  fillProfile,
  submitProfile,
  getField,
  readMailedCode,
} from './support/accounts';
import { callApi, createEmail, Member, PASSWORD } from './support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  openAppAndAwaitSocket,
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
  await submitProfile(page);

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

test("a mailed code, a name and a birth year reset an unconfirmed account's password", async ({
  page,
}) => {
  const email = await createMemberEmail();
  await openSignIn(page);
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await getField(page, 'Code').fill(await readMailedCode(email, 'choose'));
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save and sign in');
  await getField(page, 'Your name in Aglow').fill('member');
  await getField(page, 'Birth year').fill('1998');

  await pressButton(page, 'Open my account');

  await expect(getFirstScanButton(page)).toBeVisible();
  const session = await callApi('POST', '/auth/login', { email, password: 'a new password' });
  expect(session.user.email).toBe(email);
});

test('a reset elsewhere ends the session on an open phone', async ({ page }) => {
  const member = await Member.create();
  const email = member.session.user.email!;
  await openAppAndAwaitSocket(page, member);
  await callApi('POST', '/auth/code', { email });
  const code = await readMailedCode(email, 'choose');

  await callApi('POST', '/auth/code/verify', {
    email,
    code,
    ownershipProof: { password: PASSWORD },
  });

  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
});

test('the code that the preview shows after sign-up confirms the email', async ({ page }) => {
  await openSignUp(page);
  await fillCredentials(page, createEmail());
  await pressButton(page, 'Create account');
  await fillProfile(page);
  await submitProfile(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Confirm your email');
  await getField(page, 'Code').fill(await page.getByText(/^Development mail/).innerText());

  await pressButton(page, 'Confirm email');

  await expect(getFirstScanButton(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm your email' })).toBeHidden();
});

test('Apple creates an account', async ({ page }) => {
  await openSignUp(page);

  await continueWithProvider(page, 'Apple', createEmail());

  await expect(getVisibleText(page, 'Make it yours')).toBeVisible();
});

test("the owner of a mistyped address gets a new account, not the member's", async ({ page }) => {
  const member = await Member.create();
  await openSignUp(page);
  await continueWithProvider(page, 'Google', member.session.user.email!);

  await pressButton(page, 'Start a new account');
  await pressButton(page, 'Use my email for a new account');

  await expect(getVisibleText(page, 'Make it yours')).toBeVisible();
  expect(await member.call('GET', '/me')).toMatchObject({ email: null, birthYear: 1998 });
});

test('an open phone shows a change made on another', async ({ page }) => {
  const member = await Member.create();
  const credentials = { email: member.session.user.email, password: PASSWORD };
  const otherPhone = new Member(await callApi('POST', '/auth/login', credentials));
  await openAppAndAwaitSocket(page, member);
  await pressButton(page, 'Settings');

  await otherPhone.call('PATCH', '/me', { displayName: 'Noor' });

  await expect(getVisibleText(page, 'Noor')).toBeVisible();
});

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

import { FAKE_EXPIRED_CODE } from '../../dev/fakeApi/routes/accounts';
import { createPlan, createUser } from '../../dev/fakeApi/samples';
import { acceptDisclaimer, fillCredentials, fillProfile, getField } from '../support/accounts';
import { captureScreenshots } from '../support/capture';
import { openApp, openAppOnFakeApi, pressButton, setAirplaneMode, test } from '../support/preview';

const EMAIL = 'member@example.com';

test('Welcome', async ({ page }) => {
  await openApp(page, undefined, '?api=fake');
  await page.getByRole('button', { name: 'Get started' }).waitFor();
  await captureScreenshots(page, 'welcome-1');
  await pressButton(page, 'Get started');
  await captureScreenshots(page, 'welcome-unticked');
  await page.getByRole('checkbox').click();
  await pressButton(page, /Slide 1 of 3/);
  await captureScreenshots(page, 'welcome-2');
  await pressButton(page, /Slide 2 of 3/);
  await captureScreenshots(page, 'welcome-3');
});

test('Sign-up and Sign-in', async ({ page }) => {
  await openApp(page, undefined, '?api=fake');
  await acceptDisclaimer(page);
  await captureScreenshots(page, 'sign-up');
  await fillCredentials(page, 'member@', 'short');
  await pressButton(page, 'Create account');
  await captureScreenshots(page, 'sign-up-errors');
  await pressButton(page, 'I have an account');
  await fillCredentials(page, EMAIL);
  await captureScreenshots(page, 'sign-in');
  await setAirplaneMode(page, true);
  await captureScreenshots(page, 'sign-in-offline');
  await page.evaluate(() => window.aglowPreview.fakeApi!.setFault('429'));
  await pressButton(page, 'Sign in');
  await captureScreenshots(page, 'sign-in-rate-limited');
  await page.evaluate(() => window.aglowPreview.fakeApi!.setFault('timeout'));
  await pressButton(page, 'Sign in');
  await captureScreenshots(page, 'sign-in-loading');
});

test('Expired session', async ({ page }) => {
  await openAppOnFakeApi(page, {});
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  await page.evaluate(() =>
    Object.assign(window.aglowPreview.fakeApi!.state, { accessToken: '', refreshToken: null }),
  );
  await setAirplaneMode(page, true);
  await setAirplaneMode(page, false);
  await page.getByText('Your session has ended').waitFor();
  await captureScreenshots(page, 'sign-in-expired');
});

test('Another account, while a tick is unsent', async ({ page }) => {
  await openAppOnFakeApi(page, { plans: [createPlan(new Date().toISOString().slice(0, 10))] });
  await page.getByRole('checkbox').first().waitFor();
  await setAirplaneMode(page, true);
  await page.getByRole('checkbox').first().click();
  await page.evaluate(
    (user) =>
      Object.assign(window.aglowPreview.fakeApi!.state, {
        accessToken: '',
        refreshToken: null,
        user,
      }),
    createUser({ id: 'another-member' }),
  );
  await setAirplaneMode(page, false);
  await page.getByText('Your session has ended').waitFor();
  await fillCredentials(page, 'other@example.com');
  await pressButton(page, 'Sign in');
  await page.getByText('Switch accounts?').waitFor();
  await captureScreenshots(page, 'sign-in-account-switch');
});

test('Password reset', async ({ page }) => {
  await openApp(page, undefined, '?api=fake');
  await acceptDisclaimer(page);
  await pressButton(page, 'I have an account');
  await getField(page, 'Email').fill(EMAIL);
  await pressButton(page, 'Forgot password?');
  await captureScreenshots(page, 'password-reset-email');
  await pressButton(page, 'Send code');
  await captureScreenshots(page, 'password-reset-code');
  await getField(page, 'Code').fill('482913');
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save and sign in');
  await captureScreenshots(page, 'password-reset-wrong-code');
});

test('Profile Setup', async ({ page }) => {
  const user = createUser({ displayName: null, birthYear: null, skinType: null, goals: [] });
  await openAppOnFakeApi(page, { user });
  await getField(page, 'Name').waitFor();
  await captureScreenshots(page, 'profile-setup');
  await pressButton(page, 'Continue');
  await captureScreenshots(page, 'profile-setup-errors');
  await fillProfile(page, new Date().getUTCFullYear() - 13);
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await captureScreenshots(page, 'profile-setup-age-13');
  await pressButton(page, 'Continue');
  await captureScreenshots(page, 'profile-setup-confirm-year');
  await pressButton(page, "Yes, that's right");
  await page.getByText("We've deleted the account").waitFor();
  await captureScreenshots(page, 'profile-setup-under-13');
});

test('Email confirmation, and the end of premium', async ({ page }) => {
  const user = createUser({ isEmailConfirmed: false, isPremiumRefunded: true });
  await openAppOnFakeApi(page, { user });
  await page.getByText('Premium was refunded').waitFor();
  await captureScreenshots(page, 'today-account-notices');
  await pressButton(page, 'Confirm your email');
  await captureScreenshots(page, 'email-confirm');
  await pressButton(page, 'Send code');
  await getField(page, 'Code').fill(FAKE_EXPIRED_CODE);
  await pressButton(page, 'Confirm email');
  await captureScreenshots(page, 'email-code-expired');
});

test('Proof of ownership', async ({ page }) => {
  await openApp(page, undefined, '?api=fake');
  await page.evaluate(() => (window.aglowPreview.fakeApi!.state.user.isEmailConfirmed = false));
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with Apple');
  await captureScreenshots(page, 'ownership-password');
  await page.getByRole('radio', { name: 'Name and birth year' }).click();
  await getField(page, 'Your name in Aglow').fill('Maya');
  await getField(page, 'Birth year').fill('1990');
  await pressButton(page, 'Open my account');
  await captureScreenshots(page, 'ownership-wrong');
  await pressButton(page, 'Start a new account');
  await captureScreenshots(page, 'ownership-new-account');
});

test('Deleted account', async ({ page }) => {
  await openAppOnFakeApi(page, {});
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await page.getByText('Your account was deleted').waitFor();
  await captureScreenshots(page, 'welcome-deleted');
});

test('Edit Profile', async ({ page }) => {
  const displayName = 'A display name of exactly forty letters.';
  await openAppOnFakeApi(page, { user: createUser({ displayName }) });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Edit profile');
  await captureScreenshots(page, 'edit-profile');
  await page.getByRole('radio', { name: 'Dry' }).click();
  await pressButton(page, 'Back');
  await captureScreenshots(page, 'edit-profile-discard');
});

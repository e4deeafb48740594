import { createUser } from '../../dev/fakeApi/samples';
import { readMailedCode } from '../support/accounts';
import { captureScreenshots } from '../support/capture';
import { API_URL } from '../support/environment';
import { Member } from '../support/Member';
import { openApp, openAppOnFakeApi, pressButton, setAirplaneMode, test } from '../support/preview';

test('settings of a free member', async ({ page }) => {
  await openAppOnFakeApi(page, {});
  await pressButton(page, 'Settings');
  await captureScreenshots(page, 'settings');

  await pressButton(page, 'Disclaimer');
  await captureScreenshots(page, 'settings-disclaimer');
  await pressButton(page, 'Got it');

  await pressButton(page, 'Sign out');
  await captureScreenshots(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await captureScreenshots(page, 'settings-end');

  await pressButton(page, 'Delete my data');
  await captureScreenshots(page, 'settings-delete');
});

test('settings of a subscriber with a long name', async ({ page }) => {
  const user = createUser({
    displayName: 'Wolfeschlegelsteinhausenbergerdorff Anna',
    email: 'a.rather.long.address.for.one.line@example.com',
    isPremium: true,
    premiumUntil: '2099-03-04T12:00:00Z',
    morningReminder: '07:30',
  });
  await openAppOnFakeApi(page, { user });
  await pressButton(page, 'Settings');
  await captureScreenshots(page, 'settings-premium');

  await pressButton(page, 'Delete my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreenshots(page, 'settings-delete-premium');
});

test('settings offline, with an unsynced tick', async ({ page }) => {
  await openApp(page, await Member.createWithHistory('free'));
  const task = page.getByRole('checkbox', { checked: false }).first();
  await task.waitFor();
  await setAirplaneMode(page, true);
  await task.click();
  await pressButton(page, 'Settings');
  await captureScreenshots(page, 'settings-offline');

  await pressButton(page, 'Sign out');
  await captureScreenshots(page, 'settings-sign-out-unsynced');
});

test.describe('web pages', () => {
  // The pages' policy forbids the styles that `capture` injects.
  test.use({ bypassCSP: true });

  test('privacy, terms and deletion', async ({ page }) => {
    await page.route('**/favicon.ico', (route) => route.fulfill());
    for (const path of ['privacy', 'terms', 'delete-account']) {
      await page.goto(`${API_URL}/${path}`);
      await captureScreenshots(page, `page-${path}`);
    }
    await page.getByRole('textbox').fill(`nobody-${Date.now()}@example.com`);
    await pressButton(page, 'Email me a code');
    await page.getByLabel('Code').fill('000000');
    await pressButton(page, 'Delete my account for good');
    await captureScreenshots(page, 'page-delete-account-code');
  });

  test('deletion of an unconfirmed account', async ({ page }) => {
    const email = (await Member.create()).session.user.email!;
    await page.route('**/favicon.ico', (route) => route.fulfill());
    await page.goto(`${API_URL}/delete-account`);
    await page.getByRole('textbox').fill(email);
    await pressButton(page, 'Email me a code');
    await page.getByLabel('Code').fill(await readMailedCode(email, 'delete'));
    await pressButton(page, 'Delete my account for good');
    await captureScreenshots(page, 'page-delete-account-proof');
  });
});

import { captureScreenshots } from '../support/capture';
import { expect, getVisibleText, openAppOnFakeApi, pressButton, test } from '../support/preview';

test('the app lock', async ({ page }) => {
  await openAppOnFakeApi(page, {});
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /App lock/ }).click();
  await captureScreenshots(page, 'settings-app-lock');
  await page.evaluate(() => {
    Object.assign(window.aglowPreview.device.appLock, { acceptsMember: false });
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(getVisibleText(page, 'Aglow is locked')).toBeVisible();
  await captureScreenshots(page, 'locked');
});

test('the problem log', async ({ page }) => {
  await openAppOnFakeApi(page, {});
  await pressButton(page, 'Settings');
  await page.evaluate(() => window.aglowPreview.fakeApi?.setFault('500'));
  await pressButton(page, /Export my data/);
  await page.getByRole('switch', { name: /Hide scores/ }).click();
  await page.waitForTimeout(1000);
  await pressButton(page, /Problem log/);
  await expect(getVisibleText(page, 'Share the log')).toBeVisible();
  await captureScreenshots(page, 'settings-problem-log');
});

import type { Page } from '@playwright/test';

import { OTHER_ACCOUNT_RECEIPT } from '../../dev/fakeApi/routes/billing';
import { captureScreenshots } from '../support/capture';
import {
  expect,
  getVisibleText,
  openAppOnFakeApi,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/preview';

const SUBSCRIBE_LABEL = 'Subscribe for $39.99 a year';

async function openSettings(page: Page, query = '') {
  await openAppOnFakeApi(page, {}, query);
  await pressButton(page, 'Settings');
}

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreenshots(page, name);
}

test('paywall', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Get Premium');
  await captureWithText(page, 'paywall', SUBSCRIBE_LABEL);

  await setAirplaneMode(page, true);
  await captureWithText(page, 'paywall-offline', /Reconnect to subscribe/);
});

test('paywall while the prices load', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => {
    window.aglowPreview.device.billing.getOffers = () => new Promise(() => {});
  });
  await pressButton(page, 'Get Premium');
  await captureWithText(page, 'paywall-loading', 'Loading prices');
});

test('paywall without prices', async ({ page }) => {
  await openSettings(page, '&store=unavailable');
  await pressButton(page, 'Get Premium');
  await captureWithText(page, 'paywall-no-offers', /couldn't get the prices/);
});

const CHECKOUT_TEXTS = {
  pending: /waiting for approval/,
  cancelled: /haven't been charged/,
  failed: /couldn't complete/,
};
for (const [behaviour, text] of Object.entries(CHECKOUT_TEXTS)) {
  test(`paywall after a ${behaviour} checkout`, async ({ page }) => {
    await openSettings(page, `&store=${behaviour}`);
    await pressButton(page, 'Get Premium');
    await pressButton(page, SUBSCRIBE_LABEL);
    await captureWithText(page, `paywall-${behaviour}`, text);
  });
}

test("paywall with another account's purchase", async ({ page }) => {
  await openSettings(page);
  await page.evaluate((receipt) => {
    const purchase = { store: 'apple', transactionId: '1', receipt } as const;
    window.aglowPreview.device.billing.restore = async () => [purchase];
  }, OTHER_ACCOUNT_RECEIPT);
  await pressButton(page, 'Get Premium');
  await pressButton(page, 'Restore purchase');
  await captureWithText(page, 'paywall-other-account', /another Aglow account/);
});

test('a pending purchase outside the paywall', async ({ page }) => {
  await openSettings(page, '&store=pending');
  await pressButton(page, 'Get Premium');
  await pressButton(page, SUBSCRIBE_LABEL);
  await pressButton(page, 'Close');
  await captureWithText(page, 'settings-pending', 'Premium is waiting for approval');
  await pressButton(page, 'Delete my data');
  await captureWithText(page, 'settings-delete-pending', /Once approved/);
});

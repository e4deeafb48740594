import type { Page } from '@playwright/test';

import { createPlan, createScan, createUser } from '../../dev/fakeApi/samples';
import { captureScreenshots } from '../support/capture';
import {
  expect,
  getVisibleText,
  openApp,
  openAppOnFakeApi,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/preview';

/** Ends premium on the server, and syncs by reconnecting. */
async function endPremium(page: Page) {
  await setAirplaneMode(page, true);
  await page.evaluate(() => {
    window.aglowPreview.fakeApi!.state.user.isPremium = false;
  });
  await setAirplaneMode(page, false);
}

function openFakeSession(page: Page) {
  return page.evaluate(() => {
    const { accessToken, refreshToken, user } = window.aglowPreview.fakeApi!.state;
    return window.aglowPreview.openSession({ accessToken, refreshToken: refreshToken!, user });
  });
}

test('the Paywall of a subscriber', async ({ page }) => {
  await openAppOnFakeApi(page, {
    user: createUser({ isPremium: true }),
    plans: [createPlan('2020-01-01')],
    scans: [createScan()],
  });
  await expect(getVisibleText(page, 'Daily checklist')).toBeVisible();
  // No screen sends a subscriber here unless the phone's profile is out of date.
  await page.evaluate(() => {
    const fakeApi = window.aglowPreview.fakeApi!;
    fakeApi.setFault('500', 'GET /me');
    fakeApi.state.user.isPremium = false;
  });
  await pressButton(page, 'Build my 30-day plan');
  await expect(getVisibleText(page, /You already/)).toBeVisible();
  await captureScreenshots(page, 'paywall-subscribed');
});

test('an exercise after premium has ended', async ({ page }) => {
  await openAppOnFakeApi(page, { user: createUser({ isPremium: true }) });
  await openTab(page, 'Yoga');
  await pressButton(page, /^Brow smoother/);
  await endPremium(page);
  await captureScreenshots(page, 'player-locked');
});

test('a new phone that is offline', async ({ page }) => {
  await openApp(page, undefined, '?api=fake');
  await setAirplaneMode(page, true);
  await openFakeSession(page);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await captureScreenshots(page, 'home-offline-new-phone');
});

test('storage that cannot be read', async ({ page }) => {
  await openApp(page, undefined, '?api=fake');
  await expect(getVisibleText(page, 'Get started')).toBeVisible();
  await page.evaluate(() => {
    window.aglowPreview.device.keyValueStorage.getItem = (key) =>
      key === 'outbox' ? Promise.reject(new Error('I/O error')) : Promise.resolve(null);
  });
  await openFakeSession(page);
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreenshots(page, 'start-failure');
});

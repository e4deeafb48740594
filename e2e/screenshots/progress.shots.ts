import { createScan, createUser } from '../../dev/fakeApi/samples';
import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  openAppOnFakeApi,
  openTab,
  pressButton,
  test,
} from '../support/preview';

const DAY_MS = 86_400_000;

test('progress and compare on day 23', async ({ page }) => {
  await openApp(page, await Member.createWithHistory('premium'));
  await expect(getVisibleText(page, 'Day 23')).toBeVisible();
  await captureScreenshots(page, 'home-premium');
  await openTab(page, 'Progress');
  await captureScreenshots(page, 'progress-full');
  await page
    .getByRole('button', { name: /^Scan of/ })
    .last()
    .evaluate((tile) => tile.scrollIntoView());
  await captureScreenshots(page, 'progress-calendar');
  await pressButton(page, 'Compare');
  await captureScreenshots(page, 'compare-side-by-side');
  await page.getByRole('radio', { name: 'Slider' }).click();
  await captureScreenshots(page, 'compare-slider');
  await pressButton(page, /^Before:/);
  await captureScreenshots(page, 'compare-picker');
});

test('no scan', async ({ page }) => {
  await openAppOnFakeApi(page, {});
  await openTab(page, 'Progress');
  await captureScreenshots(page, 'progress-empty');
});

test('one scan', async ({ page }) => {
  await openAppOnFakeApi(page, { scans: [createScan()] });
  await openTab(page, 'Progress');
  await captureScreenshots(page, 'progress-one-scan');
  await pressButton(page, 'Compare');
  await captureScreenshots(page, 'compare-locked');
});

test('one scan with premium and hidden scores', async ({ page }) => {
  await openAppOnFakeApi(page, {
    user: createUser({ isPremium: true, hideScores: true }),
    scans: [createScan()],
  });
  await openTab(page, 'Progress');
  await captureScreenshots(page, 'progress-scores-hidden');
  await pressButton(page, 'Compare');
  await captureScreenshots(page, 'compare-empty');
});

test('300 scans', async ({ page }) => {
  const scans = Array.from({ length: 300 }, (_, index) =>
    createScan({
      createdAt: new Date(Date.now() - index * DAY_MS).toISOString(),
      potentialScore: Math.round(84 - index / 25 + 2 * Math.sin(index / 3)),
    }),
  );
  await openAppOnFakeApi(page, { scans });
  await openTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /over 300 scans/ })).toBeVisible();
  await captureScreenshots(page, 'progress-300-scans');
});

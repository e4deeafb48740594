import type { Page } from '@playwright/test';

import {
  createConditions,
  createPlan,
  createScan,
  createUsage,
  createUser,
} from '../../dev/fakeApi/samples';
import type { FakeState } from '../../dev/fakeApi/state';
import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import {
  expect,
  getVisibleText,
  openAppOnFakeApi,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/preview';
import {
  createWebcamOptions,
  drawPhoto,
  getResultHeading,
  openFirstScan,
  pickFromGallery,
  takePhoto,
  waitForHint,
} from '../support/scan';

const DAY_MS = 86_400_000;

test.use({ launchOptions: createWebcamOptions('portrait'), permissions: ['camera'] });

async function openScanOnFakeApi(page: Page, state: Partial<FakeState>) {
  await openAppOnFakeApi(page, state);
  await pressButton(page, /^(Take your first scan|Next scan)/);
}

/** The webcam shows a wall the first time that it opens, and fails after that. */
async function showWallOnce(page: Page) {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas.getContext('2d')!, { fillStyle: 'tan' }).fillRect(0, 0, 999, 999);
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The webcam is in use'));
      return canvas.captureStream();
    };
  });
}

test('from consent to the result', async ({ page }) => {
  await openFirstScan(page, await Member.create({ photoConsent: false }));
  await captureScreenshots(page, 'scan-consent');
  await pressButton(page, 'Agree and continue');
  await waitForHint(page, 'Looking good');
  await captureScreenshots(page, 'scan-ready');
  await pressButton(page, 'Selfie guide');
  await captureScreenshots(page, 'scan-guide');
  await pressButton(page, 'Got it');
  await pickFromGallery(page, await drawPhoto(page, { portraits: [] }));
  await expect(getVisibleText(page, "We couldn't find a face")).toBeVisible();
  await captureScreenshots(page, 'scan-gallery-refused');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await takePhoto(page);
  await expect(getResultHeading(page)).toBeVisible();
  await page.waitForTimeout(500);
  await captureScreenshots(page, 'result');
  for (const [buttonName, name] of [
    [/^Skin clarity/, 'result-skin'],
    [/^Jawline/, 'result-jawline'],
    [/^Symmetry/, 'result-symmetry'],
    [/^Potential/, 'result-potential'],
  ] as const) {
    await pressButton(page, buttonName);
    await captureScreenshots(page, name);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  }
  await pressButton(page, 'Delete this scan');
  await captureScreenshots(page, 'result-delete');
});

test("a minor's result with scores hidden", async ({ page }) => {
  const user = createUser({ isMinor: true, hideScores: true });
  await openAppOnFakeApi(page, { user, scans: [createScan()] });
  await pressButton(page, 'See my results');
  await captureScreenshots(page, 'result-hidden-scores');
});

test('the layers of a result', async ({ page }) => {
  await openAppOnFakeApi(page, { scans: [createScan()] });
  await pressButton(page, 'See my results');
  await page.waitForTimeout(500);
  for (const name of ['Marks', 'Jawline', 'Symmetry']) {
    await page.getByRole('radio', { name }).click();
    await captureScreenshots(page, `result-layer-${name.toLowerCase()}`);
  }
});

test("a minor's choice about scores", async ({ page }) => {
  await openScanOnFakeApi(page, { user: createUser({ isMinor: true }) });
  await captureScreenshots(page, 'scan-score-choice');
});

test('two scans of one day in different light', async ({ page }) => {
  const scans = [
    createScan({ createdAt: '2027-01-04T19:30:00Z', skinClarity: 61 }),
    createScan({
      createdAt: '2027-01-04T08:05:00Z',
      conditions: createConditions({ brightness: 0.2 }),
    }),
  ];
  await openAppOnFakeApi(page, { scans, user: createUser({ isPremium: true }) });
  await page.getByRole('tab', { name: 'Progress' }).click();
  await pressButton(page, /^Compare/);
  await expect(getVisibleText(page, 'too different to judge')).toBeVisible();
  await captureScreenshots(page, 'compare-mismatch');
});

test('analysing, then the timeout, then the kept photo', async ({ page }) => {
  await openScanOnFakeApi(page, { scanOutcome: { status: 'analysing' } });
  await takePhoto(page);
  await expect(getVisibleText(page, 'Uploaded securely')).toBeVisible();
  await captureScreenshots(page, 'analysing');
  await expect(getVisibleText(page, 'longer than usual')).toBeVisible({ timeout: 45_000 });
  await captureScreenshots(page, 'analysing-timeout');
  await pressButton(page, 'Close');
  await captureScreenshots(page, 'today-scan-failed');
  await pressButton(page, 'Continue my scan');
  await captureScreenshots(page, 'scan-unfinished');
});

test('a scan that finishes after its screen was closed', async ({ page }) => {
  const scan = createScan({ createdAt: '2020-01-01T00:00:00Z' });
  const plan = { ...createPlan(new Date().toISOString().slice(0, 10)), scanId: scan.id };
  await openAppOnFakeApi(page, {
    scans: [scan],
    plans: [plan],
    scanOutcome: { status: 'analysing' },
  });
  await pressButton(page, 'Your next scan is open');
  await takePhoto(page);
  await expect(getVisibleText(page, 'Uploaded securely')).toBeVisible();
  await pressButton(page, 'Close');
  await getVisibleText(page, 'Your scan is running').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'today-scan-running');

  await page.evaluate(() => {
    window.aglowPreview.fakeApi!.state.scans[0]!.status = 'done';
  });
  await getVisibleText(page, 'Your new scan is ready').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'today-scan-ready');
});

test('a rejected photo', async ({ page }) => {
  await openScanOnFakeApi(page, { scanOutcome: { status: 'rejected', errorReason: 'too_dark' } });
  await takePhoto(page);
  await expect(getVisibleText(page, 'needs more light')).toBeVisible();
  await captureScreenshots(page, 'analysing-rejected');
  await pressButton(page, 'Close');
  await captureScreenshots(page, 'today-scan-rejected');
});

test('the limit', async ({ page }) => {
  const nextScanAt = new Date(Date.now() + 7 * DAY_MS).toISOString();
  await openScanOnFakeApi(page, { usage: createUsage({ scansLeft: 0, nextScanAt }) });
  await captureScreenshots(page, 'scan-limit');
});

test('no face, then a camera error', async ({ page }) => {
  await showWallOnce(page);
  await openScanOnFakeApi(page, {});
  await waitForHint(page, 'No face in view');
  await captureScreenshots(page, 'scan-no-face');
  await pressButton(page, 'Close');
  await pressButton(page, 'Take your first scan');
  await expect(getVisibleText(page, "The camera didn't start")).toBeVisible();
  await captureScreenshots(page, 'scan-camera-error');
});

test('permission denied, then offline', async ({ page, context }) => {
  await context.clearPermissions();
  await openScanOnFakeApi(page, {});
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await captureScreenshots(page, 'scan-permission-denied');
  await setAirplaneMode(page, true);
  await captureScreenshots(page, 'scan-offline');
});

test('the overlay of the last photo', async ({ page }) => {
  const scan = createScan({ createdAt: '2020-01-01T00:00:00Z' });
  const plan = { ...createPlan(new Date().toISOString().slice(0, 10)), scanId: scan.id };
  await showWallOnce(page);
  await openAppOnFakeApi(page, { scans: [scan], plans: [plan] });
  await pressButton(page, 'Your next scan is open');
  await page.getByRole('switch', { name: 'Line up with my last photo' }).click();
  await waitForHint(page, 'No face in view');
  await captureScreenshots(page, 'scan-overlay');
});

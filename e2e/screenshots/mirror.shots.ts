import type { Page } from '@playwright/test';

import { captureScreenshots } from '../support/capture';
import {
  connectFakeCamera,
  openCheekLiftWithMirror,
  pauseAtSmileStep,
  showOnCamera,
  waitForFeedback,
} from '../support/mirror';
import { openAppOnFakeApi, pressButton, test } from '../support/preview';
import { createWebcamOptions } from '../support/scan';

test.use({ launchOptions: createWebcamOptions('testPattern') });

/** Slows the player's clock, so that a step outlasts the capture of all its sizes. */
function setClockRate(page: Page, rate: number) {
  return page.evaluate((clockRate) => {
    const readTime = () => Performance.prototype.now.call(performance);
    const [startMs, realStartMs] = [performance.now(), readTime()];
    performance.now = () => startMs + clockRate * (readTime() - realStartMs);
  }, rate);
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('mirror', async ({ context, page }) => {
  await context.grantPermissions(['camera']);
  await openAppOnFakeApi(page, {});
  await connectFakeCamera(page);
  await openCheekLiftWithMirror(page);
  await captureScreenshots(page, 'mirror-ready');

  await pauseAtSmileStep(page);
  await showOnCamera(page, { smile: 1 });
  await pressButton(page, 'Resume');
  await waitForFeedback(page, /That's it, hold/);
  await setClockRate(page, 0.1);
  await captureScreenshots(page, 'mirror-holding');

  await pressButton(page, 'Pause');
  await showOnCamera(page, {});
  await waitForFeedback(page, /Nicely held/);
  await captureScreenshots(page, 'mirror-held');

  await setClockRate(page, 1);
  await showOnCamera(page, null);
  await waitForFeedback(page, 'Bring your face into view');
  await captureScreenshots(page, 'mirror-no-face');

  await showOnCamera(page, {}, 'brightness(0.2)');
  await waitForFeedback(page, 'A little more light helps');
  await captureScreenshots(page, 'mirror-dim');

  await setVisibility(page, 'hidden');
  await captureScreenshots(page, 'mirror-background');
});

test('mirror without a resting face', async ({ context, page }) => {
  await context.grantPermissions(['camera']);
  await openAppOnFakeApi(page, {});
  await connectFakeCamera(page);
  await openCheekLiftWithMirror(page);
  // A slow clock makes the resting face take longer than the player waits for it.
  await setClockRate(page, 0.05);
  await pressButton(page, 'Start');
  await captureScreenshots(page, 'mirror-preparing');

  await waitForFeedback(page, /Glide from the corners/);
  await pressButton(page, 'Skip step');
  await waitForFeedback(page, 'Pause to set up the mirror');
  await captureScreenshots(page, 'mirror-not-set-up');

  await pressButton(page, 'Pause');
  await waitForFeedback(page, 'Relax your face a moment');
  await captureScreenshots(page, 'mirror-resting-face');
});

test('mirror without a camera', async ({ context, page }) => {
  await openAppOnFakeApi(page, {});
  await openCheekLiftWithMirror(page);
  await pressButton(page, 'Start');
  await waitForFeedback(page, /No camera access/);
  await pressButton(page, 'Pause');
  await captureScreenshots(page, 'mirror-denied');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await context.grantPermissions(['camera']);
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await waitForFeedback(page, /The camera stopped/);
  await captureScreenshots(page, 'mirror-failed');
});

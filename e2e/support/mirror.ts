import type { Page } from '@playwright/test';

import type { Expression } from '../../src/components/illustrations/expression';
import { expect, getVisibleText, openTab, pressButton } from './preview';

const FRAME_INTERVAL_MS = 100;

/** Replaces the webcam's picture with a canvas, which `showOnCamera` draws on. */
export async function connectFakeCamera(page: Page) {
  await page.evaluate((intervalMs) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    // A canvas stream has a new frame only after a drawing call.
    setInterval(() => canvas.getContext('2d')!.drawImage(canvas, 0, 0), intervalMs);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    Object.assign(window, { fakeCamera: canvas });
  }, FRAME_INTERVAL_MS);
  await showOnCamera(page, {});
  // Loading the mesh can take longer than the player waits for the resting face.
  await page.evaluate(() => window.aglowPreview.createMirrorReading(window.fakeCamera));
}

/** Shows the drawn portrait with `expression`, or an empty room for null. `filter` is CSS. */
export function showOnCamera(page: Page, expression: Expression | null, filter = 'none') {
  return page.evaluate(
    async (picture) => {
      const portrait =
        picture.expression && (await window.aglowPreview.drawPortrait('bun', picture.expression));
      const context = window.fakeCamera.getContext('2d');
      Object.assign(context, { filter: picture.filter, fillStyle: 'rosybrown' });
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      if (portrait) {
        context.drawImage(portrait, 0, 0);
      }
      context.filter = 'none';
    },
    { expression, filter },
  );
}

export async function openCheekLiftWithMirror(page: Page) {
  await openTab(page, 'Yoga');
  await pressButton(page, /^Cheek lift, Lift/);
  await page.getByRole('switch', { name: /^Mirror/ }).click();
}

export function waitForFeedback(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

/** Starts, and pauses at the smile step, so that a slow mesh has time for the resting face. */
export async function pauseAtSmileStep(page: Page) {
  await pressButton(page, 'Start');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Skip step');
  await expect(page.getByTestId('face-guide')).toBeVisible();
  await expect(getVisibleText(page, 'Relax your face a moment')).toBeHidden();
}

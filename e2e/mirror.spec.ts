import {
  connectFakeCamera,
  openCheekLiftWithMirror,
  pauseAtSmileStep,
  showOnCamera,
  waitForFeedback,
} from './support/mirror';
import { expect, getVisibleText, openAppOnFakeApi, pressButton, test } from './support/preview';
import { createWebcamOptions } from './support/scan';
import { skipRemainingSteps } from './support/yoga';

test.use({ launchOptions: createWebcamOptions('testPattern') });

test('the mirror confirms a held smile, and the exercise finishes', async ({ context, page }) => {
  test.slow(true, 'The face mesh reads every frame');
  await context.grantPermissions(['camera']);
  await openAppOnFakeApi(page, {});
  await connectFakeCamera(page);
  await openCheekLiftWithMirror(page);
  await pauseAtSmileStep(page);

  await showOnCamera(page, { smile: 1 });
  await pressButton(page, 'Resume');

  await waitForFeedback(page, /That's it, hold/);
  await skipRemainingSteps(page);
  await expect(getVisibleText(page, 'You finished Cheek lift.')).toBeVisible();
});

test('an exercise finishes with the camera denied', async ({ page }) => {
  await page.clock.install();
  await openAppOnFakeApi(page, {});
  await openCheekLiftWithMirror(page);
  await pressButton(page, 'Start');
  await expect(getVisibleText(page, /No camera access/)).toBeVisible();

  await page.clock.fastForward('03:00');

  await expect(getVisibleText(page, 'You finished Cheek lift.')).toBeVisible();
});

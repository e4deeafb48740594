import { createPlan, createUser } from '../../dev/fakeApi/samples';
import { getLocalDate } from '../../src/utils/calendar';
import { captureScreenshots } from '../support/capture';
import { openAppOnFakeApi, openTab, pressButton, test } from '../support/preview';
import { skipRemainingSteps } from '../support/yoga';

test('library and player', async ({ page }) => {
  await openAppOnFakeApi(page, { plans: [createPlan(getLocalDate(Date.now(), 'UTC'))] });
  await openTab(page, 'Yoga');
  await captureScreenshots(page, 'yoga-library');

  await pressButton(page, /^Jawline sweep, Jawline/);
  await captureScreenshots(page, 'player-ready');

  await pressButton(page, 'Start');
  await captureScreenshots(page, 'player-running');

  await pressButton(page, 'Pause');
  await pressButton(page, 'Skip step');
  await captureScreenshots(page, 'player-paused');

  await pressButton(page, 'Close');
  await captureScreenshots(page, 'player-leave');

  await pressButton(page, 'Keep going');
  await skipRemainingSteps(page);
  await captureScreenshots(page, 'player-finished');

  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Jawline' }).click();
  await captureScreenshots(page, 'yoga-library-done');
});

test('routine', async ({ page }) => {
  await page.clock.install();
  await openAppOnFakeApi(page, {});
  await openTab(page, 'Yoga');
  await pressButton(page, /^Everyday routine/);
  await captureScreenshots(page, 'routine-ready');

  await page.getByText('Finish', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'routine-parts');

  await pressButton(page, 'Start');
  await page.getByRole('switch', { name: 'Voice' }).click();
  await page.clock.fastForward('00:35');
  await captureScreenshots(page, 'routine-running-muted');

  await page.clock.fastForward('05:00');
  await captureScreenshots(page, 'routine-finished');

  await pressButton(page, 'Done');
  await captureScreenshots(page, 'yoga-library-practised');
});

test('premium library', async ({ page }) => {
  await openAppOnFakeApi(page, { user: createUser({ isPremium: true }) });
  await openTab(page, 'Yoga');
  await page.getByRole('radio', { name: 'General' }).click();
  await captureScreenshots(page, 'yoga-library-premium');
});

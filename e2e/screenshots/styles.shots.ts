import type { Page } from '@playwright/test';

import { createScan, createUser } from '../../dev/fakeApi/samples';
import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import {
  openApp,
  openAppOnFakeApi,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/preview';
import { chooseOption, openStyleGuide } from '../support/styles';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('the style guide and a saved style', async ({ page }) => {
  const member = await Member.create();
  await member.addScan();
  await openApp(page, member);
  await openStyleGuide(page);
  await chooseOption(page, 'Coily');
  await captureScreenshots(page, 'styles-hair');
  await pressButton(page, 'Saved styles');
  await captureScreenshots(page, 'styles-saved-empty');
  await pressButton(page, 'Browse styles');
  await pressButton(page, 'Show your barber or stylist');
  await captureScreenshots(page, 'styles-card');
  await pressButton(page, 'Save this style');
  await pressButton(page, 'Close');

  await scrollToHeading(page, 'Try frames on your photo');
  await captureScreenshots(page, 'styles-frames');
  await scrollToHeading(page, 'Brows');
  await captureScreenshots(page, 'styles-brows-and-beards');
  await pressButton(page, 'Try a neckline on my photo');
  await page.getByText(/No shape is better/).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'styles-neckline');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Show your optician');
  await pressButton(page, 'Save this style');
  await pressButton(page, 'Close');
  await pressButton(page, 'Saved styles');
  await captureScreenshots(page, 'styles-saved-offline');
});

test('the style guide of a minor between two shapes', async ({ page }) => {
  await openAppOnFakeApi(page, {
    user: createUser({ isMinor: true }),
    scans: [createScan({ faceShape: 'round', secondFaceShape: 'oval' })],
  });
  await openStyleGuide(page);
  await chooseOption(page, 'Covered');
  await captureScreenshots(page, 'styles-covered');
  await scrollToHeading(page, 'Brows');
  await captureScreenshots(page, 'styles-minor');
  await pressButton(page, 'Browse another face shape');
  await chooseOption(page, 'Heart');
  await chooseOption(page, 'Wavy');
  await captureScreenshots(page, 'styles-other-shape');
});

test("the style guide from the coach's answer, without a scan", async ({ page }) => {
  await openApp(page, await Member.create());
  await openTab(page, 'Coach');
  await page.getByRole('textbox', { name: 'Message' }).fill('Best haircut for a round face?');
  await pressButton(page, 'Send');
  await page.getByRole('button', { name: 'See the styles' }).waitFor();
  await captureScreenshots(page, 'styles-coach-answer');
  await pressButton(page, 'See the styles');
  await page.getByRole('radio', { name: 'Round', checked: true }).waitFor();
  await captureScreenshots(page, 'styles-no-scan');
});

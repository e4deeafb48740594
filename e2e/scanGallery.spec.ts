import { readFileSync } from 'node:fs';

import { Member, PORTRAIT_PATH } from './support/Member';
import { expect, getVisibleText, pressButton, test } from './support/preview';
import {
  createWebcamOptions,
  drawPhoto,
  getResultHeading,
  openFirstScan,
  pickFromGallery,
  takePhoto,
  waitForHint,
} from './support/scan';

test.use({ launchOptions: createWebcamOptions('testPattern') });

test('with no face in view, capture is disabled (check 2)', async ({ page, context }) => {
  await context.grantPermissions(['camera']);

  await openFirstScan(page);

  await waitForHint(page, 'No face in view');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('without camera permission, a gallery photo gives a result', async ({ page }) => {
  await openFirstScan(page);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await pickFromGallery(page, readFileSync(PORTRAIT_PATH));

  await expect(getResultHeading(page)).toBeVisible();
});

test('a gallery photo of two faces is refused on the device', async ({ page }) => {
  const member = await Member.create();
  await openFirstScan(page, member);
  const photo = await drawPhoto(page, {
    portraits: [
      [0, 170, 512],
      [512, 170, 512],
    ],
  });

  await pickFromGallery(page, photo);

  await expect(getVisibleText(page, 'We saw more than one face')).toBeVisible();
  expect((await member.call('GET', '/scans')).items).toEqual([]);
});

test('a file that is not an image is refused on the device', async ({ page }) => {
  await openFirstScan(page);

  await pickFromGallery(page, Buffer.from('not an image'));

  await expect(getVisibleText(page, "We couldn't open that photo")).toBeVisible();
});

test('a rejected photo names its reason and leaves the free scan unused', async ({ page }) => {
  await openFirstScan(page);
  await pickFromGallery(
    page,
    await drawPhoto(page, { portraits: [[128, 0, 768]], filter: 'blur(10px)' }),
  );
  await expect(getVisibleText(page, 'The photo is blurred')).toBeVisible();

  await pressButton(page, 'Take another photo');
  await pickFromGallery(page, readFileSync(PORTRAIT_PATH));

  await expect(getResultHeading(page)).toBeVisible();
});

test('without a webcam, the drawn portrait stands in', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
  });
  await openFirstScan(page);

  await pressButton(page, 'Use the drawn portrait');
  await takePhoto(page);

  await expect(getResultHeading(page)).toBeVisible();
});

import type { Page } from '@playwright/test';

import { formatSignedNumber } from '../src/utils/text';
import { Member } from './support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from './support/preview';

async function openProgress(page: Page, persona: 'free' | 'premium') {
  const member = await Member.createWithHistory(persona);
  await openApp(page, member);
  await openTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /^Potential over/ })).toBeVisible();
  return (await member.call('GET', '/scans')).items;
}

function getSkinRow(page: Page, before, after) {
  const change = formatSignedNumber(after.skinClarity - before.skinClarity);
  const name = `Skin clarity: from ${before.skinClarity} to ${after.skinClarity}, ${change}`;
  return page.getByRole('group', { name });
}

test('check 11: two scans show side by side with signed changes', async ({ page }) => {
  const scans = await openProgress(page, 'premium');

  await pressButton(page, 'Compare');

  const photos = page.getByRole('img', { name: 'Your two photos, side by side' });
  await expect(photos.locator('img')).toHaveCount(2);
  await expect(getSkinRow(page, scans.at(-1), scans[0])).toContainText(/[+−]\d+/);
});

test('another scan can be picked for the comparison', async ({ page }) => {
  const scans = await openProgress(page, 'premium');
  await pressButton(page, 'Compare');

  await pressButton(page, /^Before:/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Scan of/ })
    .first()
    .click();

  await expect(getSkinRow(page, scans[1], scans[0])).toBeVisible();
});

test('dragging the slider moves its handle', async ({ page }) => {
  await openProgress(page, 'premium');
  await pressButton(page, 'Compare');
  await page.getByRole('radio', { name: 'Slider' }).click();
  const handle = page.getByRole('slider').locator('svg').last();
  const start = (await handle.boundingBox())!;

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 120, start.y, { steps: 8 });
  await page.mouse.up();

  await expect.poll(async () => (await handle.boundingBox())!.x).toBeGreaterThan(start.x + 80);
});

test('Compare is locked for a free member', async ({ page }) => {
  await openProgress(page, 'free');

  await pressButton(page, 'Compare');

  await expect(page.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
});

test('Home, Plan, Yoga and Progress open from a cold start in airplane mode', async ({ page }) => {
  await openProgress(page, 'premium');
  await expect(getVisibleText(page, 'Tasks done')).toBeVisible();
  await setAirplaneMode(page, true);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Day 23 of 30' })).toBeVisible();
  await openTab(page, 'Plan');
  await expect(page.getByRole('button', { name: /^Week \d/ })).toHaveCount(4);
  await openTab(page, 'Yoga');
  await expect(page.getByRole('button', { name: /Jawline sweep/ })).toBeVisible();
  await openTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /^Potential over 4 scans/ })).toBeVisible();
});

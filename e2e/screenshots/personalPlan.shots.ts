import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/types/api';
import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import { advanceToDay, openTaskOptions } from '../support/plan';
import { expect, getVisibleText, openApp, openTab, pressButton, test } from '../support/preview';
import { addProducts } from '../support/shelf';

async function openDayOne(page: Page, profile: Schemas['ProfileUpdate']) {
  const answers = { hasSensitiveSkin: false, isPregnant: false, usesPrescription: false };
  const member = await Member.create({ ...answers, ...profile });
  await member.addPlan();
  await openApp(page, member);
  await expect(getVisibleText(page, 'Day 1 of 30')).toBeVisible();
  return member;
}

async function captureText(page: Page, text: string, name: string) {
  await getVisibleText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreenshots(page, name);
}

test('changing the routine', async ({ page }) => {
  const member = await openDayOne(page, { concern: 'dark_marks' });
  await pressButton(page, "What you'll need");
  await captureScreenshots(page, 'needs');
  await pressButton(page, 'Close');

  await addProducts(member, [
    { name: 'Extra gentle foaming cleanser, 236 ml size', type: 'cleanser' },
    { name: 'Travel wash', type: 'cleanser' },
    { name: 'Glow serum', type: 'serum', slots: ['morning'], label: 'Aqua, Ascorbic Acid' },
  ]);
  await page.reload();
  await captureText(page, 'Do you already use Glow serum?', 'patch-test-owned');
  await openTaskOptions(page, 'Patch test Glow serum');
  await captureText(page, 'My skin reacted to it', 'task-options-patch-test');
  await pressButton(page, 'Close');
  await openTaskOptions(page, 'Light moisturiser');
  await page.getByRole('radio', { name: 'Swap' }).click();
  await captureText(page, 'Rich moisturiser', 'task-swap');
  await page.getByRole('radio', { name: 'Use my product' }).click();
  await captureText(page, 'Open my shelf', 'task-use-my-product');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Add a step' }).first().click();
  await captureScreenshots(page, 'add-step');
});

test('a plan that listens', async ({ page }) => {
  const member = await openDayOne(page, { concern: 'lines' });
  await advanceToDay(page, member, 10);
  await captureText(page, 'Did your patch test stay calm?', 'patch-test-question');
  await pressButton(page, 'It stayed calm');
  await advanceToDay(page, member, 12);
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-start-active');
  await advanceToDay(page, member, 15, false);
  await captureText(page, 'Welcome back', 'welcome-back');
  await page.getByRole('radio', { name: 'Stinging' }).click();
  await captureText(page, 'Just the basics for 3 days', 'check-in-stinging');

  await advanceToDay(page, member, 31);
  await pressButton(page, 'Preview Month 2 · Build');
  await captureText(page, 'Build on your base', 'next-month-preview');
  await pressButton(page, 'See Premium');
  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
  await captureScreenshots(page, 'paywall-next-month');
});

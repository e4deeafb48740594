import type { Page } from '@playwright/test';

import type { Task } from '../src/types/api';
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
import { skipRemainingSteps } from './support/yoga';

async function fetchDoneTasks(member: Member) {
  const { items } = await member.call('GET', '/plans');
  return items[0].tasks.filter((task: Task) => task.done);
}

async function startUnderEyeGlide(page: Page) {
  await openTab(page, 'Yoga');
  await pressButton(page, /^Under-eye glide, Puffiness/);
  await pressButton(page, 'Start');
}

async function openAppWithPlan(page: Page) {
  const member = await Member.create();
  await member.addPlan();
  await openApp(page, member);
  await expect(getVisibleText(page, /Day 1/).first()).toBeVisible();
  return member;
}

test("check 10: finishing every step marks today's yoga task done", async ({ page }) => {
  await page.clock.install();
  const member = await openAppWithPlan(page);
  await startUnderEyeGlide(page);

  await page.clock.fastForward('02:00');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Under-eye glide.*done today/ })).toBeVisible();
  await expect.poll(() => fetchDoneTasks(member)).toMatchObject([{ day: 1, kind: 'yoga' }]);
});

test('an exercise finished offline is logged once after reconnecting', async ({ page }) => {
  const member = await openAppWithPlan(page);
  await setAirplaneMode(page, true);
  await startUnderEyeGlide(page);
  await skipRemainingSteps(page);
  await pressButton(page, 'Done');

  await setAirplaneMode(page, false);

  await expect
    .poll(async () => (await member.call('GET', '/exercise-logs')).items)
    .toMatchObject([{ exerciseId: 'under-eye-glide' }]);
});

test('a locked exercise opens the Paywall', async ({ page }) => {
  await openApp(page, await Member.create());
  await openTab(page, 'Yoga');

  await pressButton(page, 'Brow smoother, Lift, 2 min, locked');

  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test('premium unlocks the exercise', async ({ page }) => {
  const member = await Member.create();
  await member.buyPremium();
  await openApp(page, member);
  await openTab(page, 'Yoga');

  await pressButton(page, 'Brow smoother, Lift, 2 min');

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

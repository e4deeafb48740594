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
import { expandRoutines, getStreakButton, tickAllTasks } from './support/today';

async function openDayOne(page: Page) {
  const member = await Member.create();
  const plan = await member.addPlan();
  await openApp(page, member);
  await expect(page.getByRole('heading', { name: 'Day 1 of 30' })).toBeVisible();
  return { member, taskCount: plan.tasks.filter((task) => task.day === 1).length };
}

async function countDoneTasks(member: Member) {
  const { items } = await member.call('GET', '/plans');
  return items[0].tasks.filter((task: Task) => task.done).length;
}

test('check 4: building the plan shows four weeks, and day 1 on Home', async ({ page }) => {
  const member = await Member.create();
  await member.addScan();
  await openApp(page, member);
  await pressButton(page, 'See my results');

  await pressButton(page, 'Build my 30-day plan');
  await pressButton(page, 'Skip for now');

  await expect(page.getByRole('button', { name: /^Week \d/ })).toHaveCount(4);
  await openTab(page, 'Today');
  await expect(page.getByRole('heading', { name: 'Day 1 of 30' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'This morning' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Night routine/ })).toBeVisible();
});

test('check 5: ticking all of day 1 reads 100% and a streak of 1', async ({ page }) => {
  await openDayOne(page);

  await tickAllTasks(page);

  await expect(getVisibleText(page, '100%')).toBeVisible();
  await expect(getStreakButton(page, 1)).toBeVisible();
});

test('check 9: offline ticks survive a restart and sync once', async ({ page }) => {
  const { member, taskCount } = await openDayOne(page);
  await setAirplaneMode(page, true);
  await tickAllTasks(page);

  await page.reload();
  await expandRoutines(page);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(taskCount);
  expect(await countDoneTasks(member)).toBe(0);
  await setAirplaneMode(page, false);

  await expect.poll(() => countDoneTasks(member)).toBe(taskCount);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(taskCount);
});

test('a tick whose response was lost does not undo a later untick elsewhere', async ({ page }) => {
  const { member } = await openDayOne(page);
  await page.route('**/tasks/sync', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('checkbox').first().click();
  await expect.poll(() => countDoneTasks(member)).toBe(1);
  const taskId = (await member.call('GET', '/plans')).items[0].tasks[0].id;
  const untick = { changeId: crypto.randomUUID(), taskId, done: false, changedAt: new Date() };
  await member.call('POST', '/tasks/sync', { ticks: [untick] });

  await page.unrouteAll({ behavior: 'wait' });

  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
  expect(await countDoneTasks(member)).toBe(0);
});

test('a premium member confirms before a new scan replaces the plan', async ({ page }) => {
  const member = await Member.create();
  await member.buyPremium();
  await member.addPlan();
  await member.addScan();
  await openApp(page, member);
  await pressButton(page, /^Latest score/);
  await pressButton(page, 'Build my 30-day plan');

  await pressButton(page, 'Replace my plan');

  await expect(page.getByRole('button', { name: /^Week \d/ })).toHaveCount(4);
  const { items } = await member.call('GET', '/plans');
  expect(items.map((plan) => plan.status)).toEqual(['active', 'replaced']);
});

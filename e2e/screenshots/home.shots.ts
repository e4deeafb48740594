import type { Page } from '@playwright/test';

import { createPlan, createScan, createUsage, createUser } from '../../dev/fakeApi/samples';
import type { FakeState } from '../../dev/fakeApi/state';
import { addCalendarDays } from '../../src/utils/calendar';
import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  openAppOnFakeApi,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/preview';
import { tickAllTasks } from '../support/today';

const TODAY = '2027-03-12';

function createPlanOnDay(day: number, doneDayCount = day - 1) {
  return createPlan(addCalendarDays(TODAY, 1 - day), doneDayCount);
}

async function openAppAt(page: Page, clockTime: string, state: Partial<FakeState>) {
  await page.clock.setSystemTime(`${TODAY}T${clockTime}Z`);
  await openAppOnFakeApi(page, { scans: [createScan({ createdAt: `${TODAY}T07:00Z` })], ...state });
  await expect(page.getByRole('button', { name: /^Streak/ })).toBeVisible();
}

test('from the empty state to a finished day', async ({ page }) => {
  const member = await Member.create();
  await openApp(page, member);
  await expect(getVisibleText(page, 'Take your first scan')).toBeVisible();
  await captureScreenshots(page, 'home-empty');
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-empty');

  const scan = await member.addScan();
  await page.reload();
  await expect(getVisibleText(page, 'Your scan is ready')).toBeVisible();
  await captureScreenshots(page, 'home-scan-ready');
  await member.call('POST', `/scans/${scan.id}/plan`, {});
  await page.reload();
  await page.getByRole('checkbox').first().click();
  await captureScreenshots(page, 'home-day-1');
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-day-1');
  await pressButton(page, /^Week 1/);
  await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'plan-week-expanded');

  await openTab(page, 'Today');
  await page
    .getByRole('button', { name: /^How and why/ })
    .first()
    .click();
  await captureScreenshots(page, 'home-task-sheet');
  await pressButton(page, 'Close');

  await setAirplaneMode(page, true);
  await page.getByRole('checkbox').first().click();
  await captureScreenshots(page, 'home-offline');
  await tickAllTasks(page);
  await getVisibleText(page, 'No reminders').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'home-day-finished');
});

test('week 2 and its review', async ({ page }) => {
  await openApp(page, await Member.createWithHistory('free'));
  await expect(getVisibleText(page, 'Day 9 of 30')).toBeVisible();
  await captureScreenshots(page, 'home-day-9');
  await pressButton(page, /^Streak/);
  await captureScreenshots(page, 'home-streak-sheet');
  await pressButton(page, 'Close');
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-day-9');
  await pressButton(page, 'Review week 1');
  await captureScreenshots(page, 'review-week-1');
});

test('the guided routine', async ({ page }) => {
  await openAppAt(page, '08:00', { plans: [createPlanOnDay(3)] });
  await pressButton(page, 'Guide me through it');
  await pressButton(page, 'Start timer');
  await captureScreenshots(page, 'guide-timer');
  await pressButton(page, 'Done');
  await captureScreenshots(page, 'guide-step');
  await pressButton(page, 'Done');
  await captureScreenshots(page, 'guide-finished');
});

test('an evening start', async ({ page }) => {
  await openAppAt(page, '21:00', { plans: [{ ...createPlanOnDay(1), startedInEvening: true }] });
  await captureScreenshots(page, 'home-evening-start');
});

test('a streak that depends on yesterday', async ({ page }) => {
  await openAppAt(page, '08:00', { plans: [createPlanOnDay(12, 10)], usage: createUsage() });
  await captureScreenshots(page, 'home-streak-at-risk');
  await pressButton(page, 'Catch up');
  await page.evaluate(() => window.aglowPreview.fakeApi!.setFault('500'));
  await page.getByRole('checkbox').first().click();
  await expect(getVisibleText(page, 'waiting to sync')).toBeVisible();
  await captureScreenshots(page, 'home-yesterday-unsynced');
});

test('day 31 without a tick', async ({ page }) => {
  const scans = [createScan({ createdAt: '2027-02-10T08:00Z' })];
  await openAppAt(page, '08:00', { plans: [createPlanOnDay(31, 0)], scans });
  await pressButton(page, 'Your 30-day report');
  await captureScreenshots(page, 'report-without-ticks');
  await pressButton(page, 'See month 2');
  await captureScreenshots(page, 'plan-without-ticks');
});

test('replacing a plan', async ({ page }) => {
  const user = createUser({ isPremium: true });
  await openAppAt(page, '08:00', { user, plans: [createPlanOnDay(12)] });
  await pressButton(page, /^Latest score/);
  await pressButton(page, 'Build my 30-day plan');
  await captureScreenshots(page, 'plan-replace-dialog');
});

for (const [fault, name] of [
  ['timeout', 'home-loading'],
  ['500', 'home-error'],
]) {
  test(name, async ({ page }) => {
    await openAppOnFakeApi(page, {}, `&fault=${fault}`);
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await captureScreenshots(page, name);
  });
}

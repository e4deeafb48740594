import { createPlan, createScan, createUsage, createUser } from '../../dev/fakeApi/samples';
import { addCalendarDays, getLocalDate } from '../../src/utils/calendar';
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

function createPlanOnDay(day: number) {
  const startDate = addCalendarDays(getLocalDate(Date.now(), 'UTC'), 1 - day);
  return createPlan(startDate, Math.min(day - 1, 29));
}

test('from the empty state to a finished day', async ({ page }) => {
  const member = await Member.create();
  await openApp(page, member);
  await expect(getVisibleText(page, 'Take your first scan')).toBeVisible();
  await captureScreenshots(page, 'home-empty');
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-empty');

  await member.addScan();
  await page.reload();
  await expect(getVisibleText(page, 'Your scan is ready')).toBeVisible();
  await captureScreenshots(page, 'home-scan-ready');
  await pressButton(page, 'Build my 30-day plan');
  await expect(getVisibleText(page, 'Week 4')).toBeVisible();
  await captureScreenshots(page, 'plan-day-1');
  await pressButton(page, /^Week 2/);
  await captureScreenshots(page, 'plan-week-expanded');

  await openTab(page, 'Today');
  await page.getByRole('checkbox').first().click();
  await captureScreenshots(page, 'home-day-1');
  await page
    .getByRole('button', { name: /^How and why/ })
    .first()
    .click();
  await captureScreenshots(page, 'home-habit-sheet');
  await pressButton(page, 'Close');

  await setAirplaneMode(page, true);
  await captureScreenshots(page, 'home-offline');
  while (await page.getByRole('checkbox', { checked: false }).count()) {
    await page.getByRole('checkbox', { checked: false }).first().click();
  }
  await getVisibleText(page, 'Turn on reminders').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'home-day-finished');
});

test('day 23', async ({ page }) => {
  await openAppOnFakeApi(page, {
    plans: [createPlanOnDay(23)],
    scans: [createScan(), createScan({ potentialScore: 74, createdAt: '2020-01-01T00:00:00Z' })],
    usage: createUsage(),
  });
  await expect(getVisibleText(page, 'Day 23')).toBeVisible();
  await captureScreenshots(page, 'home-day-23');
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-day-23');
});

test('day 31', async ({ page }) => {
  await openAppOnFakeApi(page, { plans: [createPlanOnDay(31)], scans: [createScan()] });
  await expect(getVisibleText(page, 'Plan complete')).toBeVisible();
  await captureScreenshots(page, 'home-plan-complete');
});

test('replacing a plan', async ({ page }) => {
  await openAppOnFakeApi(page, {
    user: createUser({ isPremium: true }),
    plans: [createPlanOnDay(32)],
    scans: [createScan()],
  });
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

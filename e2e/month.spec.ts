/**
 * The member's plan began 31 days ago on the server, and the browser's clock walks through those
 * days. The server judges each tick by its own time, as it does for a phone that was offline.
 */
import type { Page } from '@playwright/test';

import { addCalendarDays, getTimestamp, getWallClock } from '../src/utils/calendar';
import { Member } from './support/Member';
import { expect, getVisibleText, openApp, openTab, pressButton, test } from './support/preview';
import { expandRoutines, getStreakButton } from './support/today';

const MISSED_DAYS = [5, 6];
const NIGHT_SHIFT_DAYS = [10, 11, 12];
const CAUGHT_UP_DAY = 20;

/** Day 32 is the real today, so the test lives where it is morning now. */
function findMorningTimeZone() {
  return ['UTC', 'Asia/Shanghai', 'Pacific/Pitcairn'].find((timeZone) => {
    const { clockTime } = getWallClock(Date.now(), timeZone);
    return clockTime >= '06:00' && clockTime < '14:00';
  })!;
}

const TIME_ZONE = findMorningTimeZone();
test.use({ timezoneId: TIME_ZONE });

/** Returns to the app, which then reads the clock. */
async function reopenApp(page: Page, timestamp: number) {
  await page.clock.setSystemTime(timestamp);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function tickShownTasks(page: Page) {
  const openTasks = page.getByRole('checkbox', { checked: false });
  await expect(openTasks.first()).toBeVisible();
  await openTasks.evaluateAll((boxes: HTMLElement[]) => boxes.forEach((box) => box.click()));
  await expect(openTasks).toHaveCount(0);
}

async function tickWholeDay(page: Page) {
  await expandRoutines(page);
  await tickShownTasks(page);
}

async function setDayStart(page: Page, clockTime: string) {
  await pressButton(page, 'Settings');
  await page.getByLabel('My day starts at').fill(clockTime);
  await pressButton(page, 'Back');
}

async function expectFigures(page: Page, names: string[]) {
  for (const name of names) {
    await expect(page.getByRole('group', { name, exact: true }).last()).toBeVisible();
  }
}

async function expectFiguresOnTodayAndProgress(page: Page, names: string[]) {
  await pressButton(page, /^Streak/);
  await expectFigures(page, names);
  await pressButton(page, 'Close');
  await openTab(page, 'Progress');
  await expectFigures(page, names);
}

test('days 1 to 32, with missed days, night shifts and a second plan', async ({ page }) => {
  test.slow();
  const overrides = { planDay: 32, hasTicks: false, timeZone: TIME_ZONE };
  const member = await Member.createWithHistory('free', overrides);
  const [{ startDate }] = (await member.call('GET', '/plans')).items;
  const getTime = (day: number, clockTime: string) =>
    getTimestamp(addCalendarDays(startDate, day - 1), clockTime, TIME_ZONE);
  await page.clock.setSystemTime(getTime(1, '08:00'));
  await openApp(page, member);

  async function openDay(day: number, timestamp: number) {
    await reopenApp(page, timestamp);
    await expect(page.getByRole('heading', { name: `Day ${day} of 30` })).toBeVisible();
  }

  for (let day = 1; day <= 30; day += 1) {
    if (MISSED_DAYS.includes(day) || day === CAUGHT_UP_DAY) {
      continue;
    }
    if (NIGHT_SHIFT_DAYS.includes(day)) {
      await openDay(day, getTime(day, '17:00'));
      await setDayStart(page, '16:00');
      await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
      await tickShownTasks(page);
      await openDay(day, getTime(day + 1, '08:30'));
      await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();
      await tickShownTasks(page);
      if (day === NIGHT_SHIFT_DAYS.at(-1)) {
        await setDayStart(page, '04:00');
      }
      continue;
    }
    await openDay(day, day % 2 === 0 ? getTime(day + 1, '01:25') : getTime(day, '21:00'));
    await tickWholeDay(page);
    if (day === CAUGHT_UP_DAY + 1) {
      await expect(getVisibleText(page, 'to keep your 13-day streak')).toBeVisible();
      await pressButton(page, 'Catch up');
      await tickWholeDay(page);
    }
    await expect(getStreakButton(page, day < 5 ? day : day - 6)).toBeVisible();
  }

  await test.step('day 31 has the same figures everywhere', async () => {
    await reopenApp(page, getTime(31, '08:00'));
    await expect(getVisibleText(page, /needs Premium/).first()).toBeVisible();
    const figures = ['Best streak: 24 days', 'On track: 28 of 30 days'];
    await expectFiguresOnTodayAndProgress(page, ['Streak: 24 days', ...figures]);
    await pressButton(page, 'Your 30-day report');
    await expect(page.getByRole('heading', { name: 'You showed up on 28 days.' })).toBeVisible();
    await expectFigures(page, figures);
    await pressButton(page, 'Close');
    await openTab(page, 'Today');
    await tickWholeDay(page);
  });

  await test.step('a second plan on day 32 keeps the morning and the streak', async () => {
    await member.buyPremium();
    const scan = await member.addScan();
    await reopenApp(page, Date.now());
    await page.reload();
    await tickShownTasks(page);
    await member.call('POST', `/scans/${scan.id}/plan`, {});
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Day 1 of 30' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Morning routine, (\d) of \1/ })).toBeVisible();
    await tickShownTasks(page);
    const figures = ['Streak: 26 days', 'Best streak: 26 days', 'On track: 1 of 1 day'];
    await expectFiguresOnTodayAndProgress(page, figures);
  });

  await test.step('the report gains the new scan', async () => {
    const [latest, first] = (await member.call('GET', '/scans')).items;
    await pressButton(page, 'Your 30-day report');
    await expect(
      getVisibleText(page, `${first.skinClarity} to ${latest.skinClarity}`),
    ).toBeVisible();
    await expectFigures(page, ['On track: 28 of 30 days']);
    await pressButton(page, 'Close');
  });

  await test.step('the coach gives the same figures', async () => {
    await openTab(page, 'Coach');
    await page.getByRole('textbox', { name: 'Message' }).fill("What's my streak?");
    await pressButton(page, 'Send');
    await expect(page.getByLabel(/^Coach: /)).toContainText(/streak is 26 days.*1 of 1 day/s);
  });

  await test.step('a second phone gets the streak from the server', async () => {
    const secondPage = await page.context().browser()!.newPage({ timezoneId: TIME_ZONE });
    await openApp(secondPage, member);
    await expect(getStreakButton(secondPage, 26)).toBeVisible();
    await secondPage.close();
  });
});

import { expect, type Page } from '@playwright/test';

import { countDaysBetween } from '../../src/utils/calendar';
import { getMemberDate } from '../../src/utils/memberDay';
import type { Member } from './Member';
import { getVisibleText } from './preview';
import { expandRoutines } from './today';

export function getTask(page: Page, title: string) {
  return page.getByRole('checkbox', { name: title, exact: true });
}

export function openTaskOptions(page: Page, title: string) {
  return page
    .getByRole('button', { name: `How and why: ${title}` })
    .first()
    .click();
}

/** Waits until the phone has no unsent change. */
export function waitForSync(page: Page) {
  async function listUnsentChanges() {
    const json = await page.evaluate(() => localStorage.getItem('aglow.storage.outbox'));
    return Object.values<object>(JSON.parse(json ?? '{}')).flatMap(Object.values);
  }
  return expect.poll(listUnsentChanges).toEqual([]);
}

/** Ends the days before `day` on the server, ticked or not, and reopens the app. */
export async function advanceToDay(page: Page, member: Member, day: number, isTicking = true) {
  await waitForSync(page);
  const { timeZone, dayStart } = await member.call('GET', '/me');
  const [{ startDate }] = (await member.call('GET', '/plans')).items;
  const dayCount =
    day - 1 - countDaysBetween(startDate, getMemberDate(Date.now(), timeZone, dayStart));
  await member.call('POST', '/dev/elapsed-days', { dayCount, isTicking });
  await page.reload();
  await expect(
    getVisibleText(page, day > 30 ? '· Daily checklist' : `Day ${day} of 30`),
  ).toBeVisible();
  await expandRoutines(page);
}

import type { Page } from '@playwright/test';

import { Member } from './support/Member';
import { expect, getVisibleText, openApp, pressButton, test } from './support/preview';

async function openPaywall(page: Page, member: Member, query = '') {
  await openApp(page, member, query);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Premium');
}

async function subscribe(page: Page, member: Member) {
  await openPaywall(page, member);
  await pressButton(page, 'Subscribe for $39.99 a year');
  await expect(getVisibleText(page, /^Premium until/)).toBeVisible();
}

test('a purchase returns to the previous screen, and the server grants premium', async ({
  page,
}) => {
  const member = await Member.create();

  await subscribe(page, member);

  expect((await member.call('GET', '/me/usage')).chatLimit).toBe(200);
});

test('a new account restores the purchase of a deleted one', async ({ page }) => {
  const buyer = await Member.create();
  await subscribe(page, buyer);
  await buyer.call('DELETE', '/me');

  await openPaywall(page, await Member.create());
  await pressButton(page, 'Restore purchase');

  await expect(getVisibleText(page, /^Premium until/)).toBeVisible();
});

test("a second account cannot restore a live account's purchase", async ({ page }) => {
  await subscribe(page, await Member.create());

  await openPaywall(page, await Member.create());
  await pressButton(page, 'Restore purchase');

  await expect(getVisibleText(page, /belongs to another Aglow account/)).toBeVisible();
});

test('a purchase approved while the app was closed is sent on the next start', async ({ page }) => {
  const member = await Member.create();
  await openPaywall(page, member, '?store=pending');
  await pressButton(page, 'Subscribe for $39.99 a year');
  await expect(getVisibleText(page, /waiting for approval/)).toBeVisible();

  await openApp(page);

  await expect.poll(async () => (await member.call('GET', '/me')).isPremium).toBe(true);
});

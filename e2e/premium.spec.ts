import type { Page } from '@playwright/test';

import { Member } from './support/Member';
import { expect, getVisibleText, openApp, openTab, pressButton, test } from './support/preview';

async function openPaywall(page: Page, member: Member, query = '') {
  await openApp(page, member, query);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Premium');
}

async function buySubscription(page: Page, member: Member) {
  await openPaywall(page, member);
  await pressButton(page, 'Subscribe for $39.99 a year');
  await expect(getVisibleText(page, /^Premium until/)).toBeVisible();
}

test('a purchase returns to the previous screen, and the server grants premium', async ({
  page,
}) => {
  const member = await Member.create();

  await buySubscription(page, member);

  expect((await member.call('GET', '/me/usage')).chatLimit).toBe(200);
});

test('a purchase at the chat limit returns to an unblocked Coach', async ({ page }) => {
  const member = await Member.create();
  for (let messageCount = 0; messageCount < 10; messageCount += 1) {
    await member.call('POST', '/chat', { text: 'How often should I wash my face?' });
  }
  await openApp(page, member);
  await openTab(page, 'Coach');
  await pressButton(page, 'See Premium');
  await expect(getVisibleText(page, /Keep talking/)).toBeVisible();

  await pressButton(page, 'Subscribe for $39.99 a year');

  await expect(page.getByRole('textbox')).toBeEditable();
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeHidden();
});

test('a new account restores the purchase of a deleted one', async ({ page }) => {
  const buyer = await Member.create();
  await buySubscription(page, buyer);
  await buyer.call('DELETE', '/me');

  await openPaywall(page, await Member.create());
  await pressButton(page, 'Restore purchase');

  await expect(getVisibleText(page, /^Premium until/)).toBeVisible();
});

test("a second account cannot restore a live account's purchase", async ({ page }) => {
  await buySubscription(page, await Member.create());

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

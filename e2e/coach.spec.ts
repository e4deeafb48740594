import type { Page } from '@playwright/test';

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

async function openCoach(page: Page, member: Member) {
  await openApp(page, member);
  await openTab(page, 'Coach');
}

function getInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

async function sendText(page: Page, text: string) {
  await getInput(page).fill(text);
  await pressButton(page, 'Send');
}

async function addMessages(member: Member, messageCount: number) {
  for (let number = 1; number <= messageCount; number += 1) {
    await member.call('POST', '/chat', { text: `Which SPF should I use? (${number})` });
  }
}

test('check 7: after ten messages the input is blocked and the Paywall is offered', async ({
  page,
}) => {
  const member = await Member.create();
  await addMessages(member, 9);
  await openCoach(page, member);
  await expect(getVisibleText(page, '1 of 10 left')).toBeVisible();

  await sendText(page, 'What should my morning routine be?');

  await expect(getInput(page)).not.toBeEditable();
  await pressButton(page, 'See Premium');
  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeVisible();
});

test('check 7: a message that the server refuses opens the Paywall', async ({ page }) => {
  const member = await Member.create();
  await openCoach(page, member);
  await expect(getVisibleText(page, '10 of 10 left')).toBeVisible();
  await addMessages(member, 10);

  await sendText(page, 'What should my morning routine be?');

  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeVisible();
});

test('a crisis message can be sent at the limit, and no offer follows', async ({ page }) => {
  const member = await Member.create();
  await addMessages(member, 10);
  await openCoach(page, member);
  await pressButton(page, 'I need to talk');

  await sendText(page, 'i want to die');

  await expect(page.getByRole('button', { name: 'Get support', exact: true })).toBeVisible();
  await expect(getInput(page)).toBeEditable();
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeHidden();
});

test('saying "I\'m pregnant" leads to the care profile', async ({ page }) => {
  await openCoach(page, await Member.create());
  await sendText(page, "I'm pregnant");

  await pressButton(page, 'Update my plan');

  await expect(page.getByRole('switch', { name: /^Pregnant/ })).toBeVisible();
});

test('check 8: a medical question is declined and referred', async ({ page }) => {
  await openCoach(page, await Member.create());

  await sendText(page, 'Is this mole cancer?');

  await expect(getVisibleText(page, /can't diagnose.*doctor or dermatologist/)).toBeVisible();
});

test('a crisis reply leads to the helplines', async ({ page }) => {
  await openCoach(page, await Member.create());
  await sendText(page, "Which SPF is best? Also I don't want to be here anymore");

  await pressButton(page, 'Get support');

  await expect(page.getByRole('link', { name: /Call 116 123/ })).toBeVisible();
});

test('a reply taller than the screen opens at its first line', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openCoach(page, await Member.create());

  await sendText(page, "I don't want to be here anymore");

  const header = await page.getByRole('button', { name: 'Need support now?' }).boundingBox();
  await expect
    .poll(async () => (await getVisibleText(page, 'glad you told me').boundingBox())?.y)
    .toBeGreaterThan(header!.y + header!.height);
});

test('a task ticked on the routine card counts in the next reply', async ({ page }) => {
  const member = await Member.create();
  const plan = await member.addPlan();
  const task = plan.tasks.find(({ day, slot }) => day === 1 && slot === 'night')!;
  await openCoach(page, member);
  await sendText(page, "What's left tonight?");

  await page.getByLabel('Conversation').getByRole('checkbox', { name: task.title }).click();
  await sendText(page, "What's left tonight?");

  await expect(getVisibleText(page, `Already done: ${task.title}`)).toBeVisible();
});

test('an exercise in a reply opens the player', async ({ page }) => {
  await openCoach(page, await Member.create());
  await sendText(page, 'Why is my face puffy in the morning?');

  await page
    .getByLabel('Conversation')
    .getByRole('button', { name: /^Start / })
    .click();

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('a message sent offline survives a restart and can be retried', async ({ page }) => {
  await openCoach(page, await Member.create());
  await setAirplaneMode(page, true);
  await sendText(page, 'Which SPF should I use?');
  await expect(getVisibleText(page, "Not sent. You're offline.")).toBeVisible();
  await page.reload();
  await openTab(page, 'Coach');

  await setAirplaneMode(page, false);
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, '9 of 10 left')).toBeVisible();
});

test('scrolling up loads the history back to the first message', async ({ page }) => {
  const member = await Member.create();
  await member.buyPremium();
  await addMessages(member, 35);
  await openCoach(page, member);
  await getVisibleText(page, '(35)').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getVisibleText(page, '(1)')).toBeVisible({ timeout: 200 });
  }).toPass();
});

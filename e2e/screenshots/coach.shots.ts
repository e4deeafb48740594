import type { Page } from '@playwright/test';

import { createExchange } from '../../dev/fakeApi/routes/chat';
import { createUsage, createUser } from '../../dev/fakeApi/samples';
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

function typeText(page: Page, text: string) {
  return page.getByRole('textbox', { name: 'Message' }).fill(text);
}

async function sendText(page: Page, text: string, expectedText: string) {
  await typeText(page, text);
  await pressButton(page, 'Send');
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

test('a conversation', async ({ page }) => {
  const member = await Member.create({ displayName: 'Maya' });
  await member.addPlan();
  await openApp(page, member);
  await openTab(page, 'Coach');
  await expect(getVisibleText(page, 'Hi, Maya')).toBeVisible();
  await captureScreenshots(page, 'coach-empty');

  await sendText(page, 'can i use niacinamide in the morning?', '9 of 10 left');
  await sendText(page, 'and my face is puffy when i wake up', '8 of 10 left');
  await captureScreenshots(page, 'coach-conversation');
  await page.getByRole('button', { name: 'Report this reply' }).first().click();
  await page.getByRole('radio').last().click();
  await captureScreenshots(page, 'coach-report');
  await pressButton(page, 'Close');

  await typeText(page, 'My skin feels tight after washing. '.repeat(30));
  await captureScreenshots(page, 'coach-too-long');

  await setAirplaneMode(page, true);
  await sendText(page, 'Which SPF should I use?', 'Not sent');
  await captureScreenshots(page, 'coach-offline');
  await pressButton(page, 'Delete');
  await setAirplaneMode(page, false);

  await sendText(page, "i don't want to be here anymore", 'Get support');
  await captureScreenshots(page, 'coach-crisis');
  await pressButton(page, 'Need support now?');
  await captureScreenshots(page, 'coach-support');
});

test('uncertain and urgent replies', async ({ page }) => {
  await openApp(page, await Member.create({ displayName: 'Maya' }));
  await openTab(page, 'Coach');

  await sendText(page, 'is jade better than steel for scraping my face', '9 of 10 left');
  await captureScreenshots(page, 'coach-uncertain');
  await sendText(page, 'is sunscreen flammable?', '8 of 10 left');
  await captureScreenshots(page, 'coach-unknown');
  await sendText(page, 'my lips and tongue are swelling', 'straight away');
  await captureScreenshots(page, 'coach-emergency');
});

test('replies with buttons and cards', async ({ page }) => {
  const member = await Member.create({ displayName: 'Maya' });
  await member.addPlan();
  await openApp(page, member);
  await openTab(page, 'Coach');

  await sendText(page, "What's left tonight?", '9 of 10 left');
  await captureScreenshots(page, 'coach-routine');
  await sendText(page, 'hair peroxide?', 'Did you mean…?');
  await captureScreenshots(page, 'coach-weak-match');
  await sendText(page, "I'm pregnant", 'Update my plan');
  await captureScreenshots(page, 'coach-pregnancy');
  await sendText(page, 'Aqua, Glycerin, Dimethicone, Retinol, Parfum, Zorblax', 'Open my shelf');
  await captureScreenshots(page, 'coach-label');
  await sendText(page, 'im not ok', 'how are you doing?');
  await captureScreenshots(page, 'coach-possible-distress');
});

test('the daily limit', async ({ page }) => {
  await openAppOnFakeApi(page, {
    usage: createUsage({ chatMessagesLeft: 0 }),
    chatMessages: [
      ...createExchange('Where do I start?'),
      ...createExchange('Hello', { reportedAt: new Date().toISOString() }, Date.now() - 86_400_000),
    ],
  });
  await openTab(page, 'Coach');
  await expect(getVisibleText(page, 'See Premium')).toBeVisible();
  await captureScreenshots(page, 'coach-limit');
  await pressButton(page, 'I need to talk');
  await sendText(page, 'Which SPF should I use?', 'No messages left today');
  await captureScreenshots(page, 'coach-limit-refused');
});

test('waiting for a reply', async ({ page }) => {
  await openAppOnFakeApi(page, {
    user: createUser({ isPremium: true }),
    usage: createUsage({ chatLimit: 200, chatMessagesLeft: 200 }),
  });
  await page.evaluate(() => window.aglowPreview.fakeApi!.setFault('timeout', 'POST /chat'));
  await openTab(page, 'Coach');
  await pressButton(page, 'A routine for beginners');
  await captureScreenshots(page, 'coach-typing');
});

test('a history that cannot load', async ({ page }) => {
  await openAppOnFakeApi(page, {}, '&fault=500');
  await openTab(page, 'Coach');
  await expect(getVisibleText(page, "We couldn't load your chat")).toBeVisible();
  await captureScreenshots(page, 'coach-error');
});

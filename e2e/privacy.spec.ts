import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  acceptDisclaimer,
  fillCredentials,
  fillProfile,
  submitProfile,
  readMailedCode,
} from './support/accounts';
import { API_URL, DATA_DIRECTORY } from './support/environment';
import { Member } from './support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  openAppAndAwaitSocket,
  pressButton,
  test,
} from './support/preview';

const EMPTY_PHONE = { tablesWithRows: [], storageKeys: [] };

async function openSettings(page: Page) {
  const member = await Member.createWithHistory('premium');
  await openApp(page, member);
  await expect(getVisibleText(page, /Latest score/)).toBeVisible();
  await pressButton(page, 'Settings');
  return member;
}

function inspectPhone(page: Page) {
  return page.evaluate(async () => {
    const { database } = window.aglowPreview.device;
    const tables = await database.query<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const tablesWithRows = [];
    for (const { name } of tables) {
      if ((await database.query(`SELECT 1 FROM ${name} LIMIT 1`)).length > 0) {
        tablesWithRows.push(name);
      }
    }
    return { tablesWithRows, storageKeys: Object.keys(localStorage) };
  });
}

function countStoredPhotos(member: Member) {
  const directory = path.join(DATA_DIRECTORY, 'photos', member.session.user.id);
  return existsSync(directory) ? readdirSync(directory).length : 0;
}

test('check 12: deletion signs out, wipes the phone and leaves no scans', async ({ page }) => {
  const member = await openSettings(page);
  expect(countStoredPhotos(member)).toBe(4);

  await pressButton(page, 'Delete my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await inspectPhone(page)).toEqual(EMPTY_PHONE);
  await expect.poll(() => countStoredPhotos(member)).toBe(0);

  await acceptDisclaimer(page);
  await fillCredentials(page, member.session.user.email!);
  await pressButton(page, 'Create account');
  await fillProfile(page);
  await submitProfile(page);
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Take your first scan' })).toBeVisible();
});

test('signing out wipes the phone and keeps the account', async ({ page }) => {
  const member = await openSettings(page);

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => inspectPhone(page)).toEqual(EMPTY_PHONE);
  expect((await member.call('GET', '/scans')).items).toHaveLength(4);
});

test('the export is a zip with the data and each photo', async ({ page }) => {
  const member = await openSettings(page);
  const { ids } = await member.call('GET', '/scans/ids');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export my data');

  const zip = readFileSync(await (await download).path(), 'latin1');
  const expectedNames = ['users.json', 'tasks.json', ...ids.map((id: string) => `${id}.jpg`)];
  expect(zip.slice(0, 2)).toBe('PK');
  expect(expectedNames.filter((name) => !zip.includes(name))).toEqual([]);
});

test('hiding scores removes the score from Home, also after a restart', async ({ page }) => {
  const member = await openSettings(page);

  await page.getByRole('switch', { name: 'Hide scores' }).click();
  await expect.poll(async () => (await member.call('GET', '/me')).hideScores).toBe(true);
  await openApp(page);

  await expect(getVisibleText(page, 'Your latest scan')).toBeVisible();
  await expect(getVisibleText(page, /Latest score/)).toHaveCount(0);
});

test('deletion on the web page wipes an open phone, which says so', async ({ page, context }) => {
  const member = await Member.createWithHistory('free');
  const email = member.session.user.email!;
  await openAppAndAwaitSocket(page, member);
  const webPage = await context.newPage();
  await webPage.goto(`${API_URL}/delete-account`);
  await webPage.getByRole('textbox').fill(email);
  await pressButton(webPage, 'Email me a code');
  await expect(webPage.getByLabel('Code')).toBeVisible();
  const code = await readMailedCode(email, 'delete');
  await webPage.reload();
  await webPage.getByLabel('Code').fill(code);

  await pressButton(webPage, 'Delete my account for good');

  await expect(webPage.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  expect(await inspectPhone(page)).toEqual(EMPTY_PHONE);
  await expect.poll(() => countStoredPhotos(member)).toBe(0);
});

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { DATA_DIRECTORY } from './environment';
import { PASSWORD } from './Member';
import { pressButton } from './preview';

/** Finds a field on the visible screen only. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Goes from Welcome to the sign-up form. */
export async function acceptDisclaimer(page: Page) {
  await page.getByRole('checkbox', { name: /not medical advice/ }).click();
  await pressButton(page, 'Get started');
}

export async function fillCredentials(page: Page, email: string, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function fillProfile(page: Page, birthYear = 1998) {
  await getField(page, 'Name').fill('Maya');
  await getField(page, 'Birth year').fill(String(birthYear));
  await page.getByRole('radio', { name: 'Combination' }).click();
  await page.getByRole('checkbox', { name: 'Skin' }).click();
  await page.getByRole('checkbox', { name: 'Puffiness' }).click();
}

/** Saves the filled Profile Setup. */
export async function submitProfile(page: Page) {
  await pressButton(page, 'Continue');
  await pressButton(page, "Yes, that's right");
}

/** Waits for the development mailer to write a mail to `email` about `action`, and returns its code. */
export async function readMailedCode(email: string, action: 'confirm' | 'choose' | 'delete') {
  const mailPath = path.join(DATA_DIRECTORY, 'mail', `${email}.txt`);
  const pattern = new RegExp(`code is (\\d+)\\s+Enter it .* to ${action} `);
  const findCode = () =>
    existsSync(mailPath) ? pattern.exec(readFileSync(mailPath, 'utf8'))?.[1] : undefined;
  await expect.poll(findCode).toBeDefined();
  return findCode()!;
}

/** Four members, each from sign-up to day 31. Between visits, the server ends their days. */
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Plan } from '../src/types/api';
import { acceptDisclaimer, fillCredentials, fillProfile, submitProfile } from './support/accounts';
import { callApi, createEmail, Member, PASSWORD, PORTRAIT_PATH } from './support/Member';
import { advanceToDay, getTask, openTaskOptions } from './support/plan';
import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from './support/preview';
import { getResultHeading, pickFromGallery } from './support/scan';
import { addProducts, RETINOID_LABEL } from './support/shelf';
import { expandRoutines, getStreakButton, tickAllTasks } from './support/today';

const SCAN_TIMEOUT_MS = 60_000;

test.slow();

interface Profile {
  age: number;
  concern: string;
  isPregnant?: boolean;
}

async function signUpAndBuildPlan(page: Page, { age, concern, isPregnant }: Profile) {
  const email = createEmail();
  await openApp(page);
  await acceptDisclaimer(page);
  await fillCredentials(page, email);
  await pressButton(page, 'Create account');
  await fillProfile(page, new Date().getFullYear() - age);
  await submitProfile(page);
  if (age < 18) {
    await pressButton(page, 'Tips only');
  }
  await pressButton(page, 'Agree and continue');
  await pickFromGallery(page, readFileSync(PORTRAIT_PATH));
  await expect(getResultHeading(page)).toBeVisible({ timeout: SCAN_TIMEOUT_MS });
  await pressButton(page, 'Build my 30-day plan');
  await page.getByRole('radio', { name: concern }).click();
  if (isPregnant) {
    await page.getByRole('switch', { name: /^Pregnant/ }).click();
  }
  await pressButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Plan', selected: true })).toBeVisible();
  return new Member(await callApi('POST', '/auth/login', { email, password: PASSWORD }));
}

async function fetchPlan(member: Member): Promise<Plan> {
  return (await member.call('GET', '/plans')).items[0];
}

function listTitles(plan: Plan) {
  return plan.tasks.map((task) => task.title);
}

test('at 15, with spots and no money', async ({ page }) => {
  const member = await signUpAndBuildPlan(page, { age: 15, concern: 'Spots' });
  await expect(page.getByRole('heading', { name: 'Calm spots' })).toBeVisible();
  await pressButton(page, "What you'll need");
  await expect(getVisibleText(page, 'Benzoyl peroxide gel')).toBeVisible();
  await page.getByRole('switch', { name: "I can't buy anything" }).click();
  await pressButton(page, 'Close');

  await advanceToDay(page, member, 2);
  for (const title of [
    'Warm compress on sore spots',
    'No picking',
    'Ask a pharmacist about spots',
  ]) {
    await expect(getTask(page, title)).toBeVisible();
  }

  await test.step('three missed days bring a light day that counts in full', async () => {
    await advanceToDay(page, member, 5, false);
    await pressButton(page, 'Take a light day');
    await expect(page.getByRole('checkbox')).toHaveCount(6);
    await tickAllTasks(page);
    await expect(getStreakButton(page, 1)).toBeVisible();
  });

  await advanceToDay(page, member, 31);
  await expect(getTask(page, 'No picking')).toBeVisible();
  await expect(getVisibleText(page, /needs Premium/)).toBeVisible();
  const plan = await fetchPlan(member);
  expect(plan.needs).toEqual([]);
  expect(plan.habits.filter((habit) => habit.role === 'active')).toEqual([]);
});

test('pregnant, with dark marks and six products', async ({ page }) => {
  const member = await signUpAndBuildPlan(page, {
    age: 31,
    concern: 'Dark marks',
    isPregnant: true,
  });
  await addProducts(member, [
    { name: 'My foaming wash', type: 'cleanser' },
    { name: 'Rose toner', type: 'toner', slots: ['night'] },
    { name: 'Glow serum', type: 'serum', slots: ['morning'], label: 'Aqua, Ascorbic Acid' },
    { name: 'My barrier cream', type: 'moisturiser' },
    { name: 'Night repair', type: 'moisturiser', slots: ['night'], label: RETINOID_LABEL },
    { name: 'My SPF 50', type: 'sunscreen', slots: ['morning'] },
  ]);
  await advanceToDay(page, member, 2, false);
  await pressButton(page, 'Yes, it suits me');
  for (const title of ['My foaming wash', 'Glow serum', 'My barrier cream', 'My SPF 50']) {
    await expect(getTask(page, title).first()).toBeVisible();
  }
  await expect(getVisibleText(page, 'Ask your midwife or pharmacist first')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing to buy. You have it all.')).toBeVisible();

  await test.step('stinging pauses the serum, and points to a pharmacist when it lasts', async () => {
    await page.getByRole('radio', { name: 'Stinging' }).click();
    await expect(getVisibleText(page, 'Just the basics for 3 days')).toBeVisible();
    await expect(getTask(page, 'Glow serum')).toHaveCount(0);
    await advanceToDay(page, member, 4);
    await page.getByRole('radio', { name: 'Stinging' }).click();
    await expect(getVisibleText(page, 'Still stinging? See a pharmacist')).toBeVisible();
  });

  await advanceToDay(page, member, 31);
  await expect(getTask(page, 'My SPF 50')).toBeVisible();
  expect(JSON.stringify(await fetchPlan(member))).not.toMatch(/retinol|lactic|Night repair/i);
});

test('with a beard, on night shifts', async ({ page }) => {
  const member = await signUpAndBuildPlan(page, { age: 34, concern: 'Shaving' });
  await openTab(page, 'Today');
  await pressButton(page, 'Settings');
  await page.getByLabel('My day starts at').fill('16:00');
  await pressButton(page, 'Back');
  await expect.poll(async () => (await member.call('GET', '/me')).dayStart).toBe('16:00');

  await advanceToDay(page, member, 4);
  for (const title of [
    'Shave or tidy your beard',
    'Sunscreen before daylight',
    'Make your bedroom dark',
  ]) {
    await expect(getTask(page, title)).toBeVisible();
  }

  await test.step('changes made offline survive a restart and reach the server', async () => {
    await setAirplaneMode(page, true);
    await openTaskOptions(page, 'Cool cloth after shaving');
    await page.getByRole('radio', { name: 'Remove' }).click();
    await pressButton(page, 'Remove from today');
    await page.getByRole('button', { name: 'Add a step' }).first().click();
    await page.getByLabel('Your own step').fill('Beard balm');
    await pressButton(page, 'Add my step');
    await getTask(page, 'Beard balm').click();
    await page.reload();
    await expandRoutines(page);
    await expect(getTask(page, 'Beard balm')).toBeChecked();
    await setAirplaneMode(page, false);
    await expect
      .poll(async () => (await fetchPlan(member)).tasks.find((task) => task.title === 'Beard balm'))
      .toMatchObject({ done: true });
    await expect(getTask(page, 'Cool cloth after shaving')).toHaveCount(0);
  });

  await advanceToDay(page, member, 31);
  await expect(getVisibleText(page, /needs Premium/)).toBeVisible();
  await expect(getTask(page, 'Beard balm')).toBeVisible();
  expect(listTitles(await fetchPlan(member)).join()).not.toMatch(/eye gel/i);
});

test('at 52, with lines, on premium', async ({ page }) => {
  const member = await signUpAndBuildPlan(page, { age: 52, concern: 'Lines' });
  await member.buyPremium();
  await advanceToDay(page, member, 10);
  expect(listTitles(await fetchPlan(member))).not.toContain('Low-strength retinol');
  await pressButton(page, 'It stayed calm');
  await expect(getTask(page, 'Low-strength retinol')).toBeVisible();

  await advanceToDay(page, member, 23);
  await pressButton(page, 'Preview Month 2 · Build');
  await expect(getVisibleText(page, /Low-strength retinol, every other night/)).toBeVisible();

  await member.addScan();
  await advanceToDay(page, member, 31);
  await pressButton(page, 'Build my 30-day plan');
  await expect(page.getByRole('tab', { name: 'Plan', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Week 1: Build on your base/ })).toBeVisible();
  const titles = listTitles(await fetchPlan(member));
  expect(titles.filter((title) => title === 'Low-strength retinol')).toHaveLength(15);
  expect(titles).not.toContain('Patch test low-strength retinol');
});

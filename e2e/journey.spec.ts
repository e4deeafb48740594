import { readFileSync } from 'node:fs';

import { acceptDisclaimer, fillCredentials, fillProfile, submitProfile } from './support/accounts';
import { createEmail, Member, PORTRAIT_PATH } from './support/Member';
import { expect, getVisibleText, openApp, openTab, pressButton, test } from './support/preview';
import { getResultHeading, pickFromGallery } from './support/scan';
import { tickAllTasks } from './support/today';

test('a new member signs up, scans, builds the plan and finishes day 1', async ({ page }) => {
  await openApp(page);
  await acceptDisclaimer(page);
  await fillCredentials(page, createEmail());
  await pressButton(page, 'Create account');
  await fillProfile(page);
  await submitProfile(page);

  await pressButton(page, 'Agree and continue');
  await pickFromGallery(page, readFileSync(PORTRAIT_PATH));
  await expect(getResultHeading(page)).toBeVisible();
  await pressButton(page, 'Build my 30-day plan');
  await pressButton(page, 'Skip for now');
  await openTab(page, 'Today');
  await expect(page.getByRole('heading', { name: 'Day 1 of 30' })).toBeVisible();
  await tickAllTasks(page);

  await expect(getVisibleText(page, '100%')).toBeVisible();
});

test('a second phone restores the plan, ticks, scans, exercises and chat', async ({ page }) => {
  const member = await Member.create();
  const { tasks } = await member.addPlan();
  const now = new Date();
  await member.call('POST', '/tasks/sync', {
    ticks: [{ changeId: crypto.randomUUID(), taskId: tasks[0].id, done: true, changedAt: now }],
  });
  await member.call('POST', '/exercise-logs/sync', {
    logs: [{ id: crypto.randomUUID(), exerciseId: 'cheek-lift', completedAt: now }],
  });
  await member.call('POST', '/chat', { text: 'Sent from the first phone' });

  await openApp(page);
  await acceptDisclaimer(page);
  await pressButton(page, 'I have an account');
  await fillCredentials(page, member.session.user.email!);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(tasks[0].title);
  await openTab(page, 'Progress');
  await expect(page.getByRole('button', { name: /^Scan of/ }).locator('img')).toHaveCount(1);
  await expect(page.getByText('Yoga session', { exact: true })).toBeVisible();
  await openTab(page, 'Coach');
  await expect(getVisibleText(page, 'Sent from the first phone')).toBeVisible();
});

import { expect, type Page } from '@playwright/test';

/** Unfolds the routine that is not due, which depends on the hour. */
export async function expandRoutines(page: Page) {
  const toggle = page.getByRole('button', { name: /^(Morning|Night) routine,/ });
  if ((await toggle.getAttribute('aria-expanded')) === 'false') {
    const checkboxCount = await page.getByRole('checkbox').count();
    await toggle.click();
    await expect.poll(() => page.getByRole('checkbox').count()).toBeGreaterThan(checkboxCount);
  }
}

/** Ticks every open task of the day that Today shows. */
export async function tickAllTasks(page: Page) {
  await expandRoutines(page);
  const openTasks = page.getByRole('checkbox', { checked: false });
  for (let count = await openTasks.count(); count > 0; count -= 1) {
    await openTasks.first().click();
    await expect(openTasks).toHaveCount(count - 1);
  }
}

export function getStreakButton(page: Page, dayCount: number) {
  return page.getByRole('button', { name: `Streak: ${dayCount} day` });
}

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview';

export async function openStyleGuide(page: Page) {
  await openTab(page, 'Progress');
  await pressButton(page, /^\w+ face$/);
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

import type { Page } from '@playwright/test';

import { pressButton } from './preview';

/** Pauses first, so that no step ends by itself between two presses. */
export async function skipRemainingSteps(page: Page) {
  await pressButton(page, 'Pause');
  while (await page.getByRole('button', { name: 'Skip step' }).isVisible()) {
    await pressButton(page, 'Skip step');
  }
}

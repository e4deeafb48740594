import { expect, getVisibleText, openApp, pressButton, test } from './support/preview';

const HOME_TEXTS = {
  New: 'Take your first scan',
  'Free, day 9': /^Day 9\b/,
  'Premium, day 23': /^Day 23\b/,
};

for (const [label, homeText] of Object.entries(HOME_TEXTS)) {
  test(`the test login "${label}" opens Home in one tap`, async ({ page }) => {
    await openApp(page);

    await pressButton(page, label);

    await expect(getVisibleText(page, homeText).first()).toBeVisible();
    await expect(page.getByLabel('Test logins')).toBeHidden();
  });
}

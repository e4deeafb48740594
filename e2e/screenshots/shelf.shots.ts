import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from '../support/preview';
import { addProducts, openShelf, RETINOID_LABEL } from '../support/shelf';

test('the care step and the skin types', async ({ page }) => {
  const member = await Member.create();
  await member.addScan();
  await openApp(page, member);
  await pressButton(page, 'Build my 30-day plan');
  await page.getByRole('radio', { name: 'Dark marks' }).click();
  await captureScreenshots(page, 'care-step');

  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /Edit profile/);
  await captureScreenshots(page, 'skin-types');
  await pressButton(page, 'Help me choose');
  await captureScreenshots(page, 'skin-type-help');
});

test('an empty shelf and its forms', async ({ page }) => {
  await openApp(page, await Member.create());
  await openShelf(page);
  await expect(getVisibleText(page, 'Use what you already own')).toBeVisible();
  await captureScreenshots(page, 'shelf-empty');
  await pressButton(page, 'Check a label');
  await page.getByRole('textbox', { name: 'Ingredients' }).fill(RETINOID_LABEL.repeat(50));
  await pressButton(page, 'Check it for me');
  await captureScreenshots(page, 'label-too-long');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add a product');
  await page.getByRole('radio', { name: 'Serum' }).click();
  await captureScreenshots(page, 'product-form');
});

test('a shelf in pregnancy', async ({ page }) => {
  const member = await Member.create({ isPregnant: true, hasSensitiveSkin: true });
  await addProducts(member, [
    { name: 'Cleanser', type: 'cleanser' },
    { name: 'Azelaic acid', type: 'serum', slots: ['night'] },
    { name: 'Night repair cream', type: 'moisturiser', label: RETINOID_LABEL },
    { name: 'Invisible daily defence fluid SPF 50 plus', type: 'sunscreen', slots: ['morning'] },
    { name: 'Rosehip oil', type: 'oil', slots: [] },
  ]);
  await openApp(page, member);
  await openShelf(page);
  await expect(getVisibleText(page, 'Paused')).toBeVisible();
  await captureScreenshots(page, 'shelf');
  await pressButton(page, /^Night repair cream/);
  await expect(getVisibleText(page, 'Leave this one for now')).toBeVisible();
  await captureScreenshots(page, 'label-result');

  await pressButton(page, 'Close');
  await setAirplaneMode(page, true);
  await pressButton(page, /^Invisible/);
  await captureScreenshots(page, 'product-offline');
});

test('Today asks an existing member', async ({ page }) => {
  const member = await Member.create();
  await member.addPlan();
  await openApp(page, member);
  await page.getByRole('button', { name: 'Not now' }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'care-card');
  await openTab(page, 'Plan');
  await pressButton(page, 'Shelf');
  await expect(getVisibleText(page, 'Use what you already own')).toBeVisible();
});

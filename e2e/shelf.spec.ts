import { Member } from './support/Member';
import { expect, getVisibleText, openApp, pressButton, test } from './support/preview';
import { openShelf, RETINOID_LABEL } from './support/shelf';

test('the care step saves its answers and builds the first plan', async ({ page }) => {
  const member = await Member.create();
  await member.addScan();
  await openApp(page, member);
  await pressButton(page, 'Build my 30-day plan');

  await page.getByRole('radio', { name: 'Dark marks' }).click();
  await page.getByRole('switch', { name: /^Pregnant/ }).click();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Plan', selected: true })).toBeVisible();
  expect(await member.call('GET', '/me')).toMatchObject({
    concern: 'dark_marks',
    hasSensitiveSkin: false,
    isPregnant: true,
    usesPrescription: false,
  });
});

test('a checked label goes on the shelf, and its retinoid stays off the routine', async ({
  page,
}) => {
  const member = await Member.create({ isPregnant: true, usesPrescription: false });
  await openApp(page, member);
  await openShelf(page);
  await pressButton(page, 'Check a label');
  await page.getByRole('textbox', { name: 'Ingredients' }).fill(RETINOID_LABEL);
  await pressButton(page, 'Check it for me');
  await expect(getVisibleText(page, /retinyl palmitate \(a retinoid\)/)).toBeVisible();

  await pressButton(page, 'Add to my shelf');
  await page.getByRole('textbox', { name: 'Name' }).fill('Night repair cream');
  await page.getByRole('radio', { name: 'Moisturiser' }).click();
  await pressButton(page, 'Save to my shelf');
  await pressButton(page, 'Keep it off my routine');

  await expect(page.getByRole('button', { name: 'Night repair cream, Not in use' })).toBeVisible();
  await expect
    .poll(async () => (await member.call('GET', '/products')).items)
    .toMatchObject([{ name: 'Night repair cream', label: RETINOID_LABEL, slots: [] }]);
});

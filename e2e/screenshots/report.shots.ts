import { captureScreenshots } from '../support/capture';
import { Member } from '../support/Member';
import { expect, getVisibleText, openApp, openTab, pressButton, test } from '../support/preview';

test('day 31 of a premium member', async ({ page }) => {
  const member = await Member.createWithHistory('premium', { planDay: 31 });
  await openApp(page, member);
  await expect(getVisibleText(page, 'Your 30-day report')).toBeVisible();
  await captureScreenshots(page, 'home-day-31');
  await pressButton(page, 'Your 30-day report');
  await captureScreenshots(page, 'report-old-scan');

  await member.addScan();
  await page.reload();
  await pressButton(page, 'Your 30-day report');
  await expect(getVisibleText(page, 'Day 31')).toBeVisible();
  await captureScreenshots(page, 'report');
  await pressButton(page, 'Share');
  await captureScreenshots(page, 'report-share');
  await page.getByRole('switch', { name: 'Add my photos' }).click();
  await captureScreenshots(page, 'report-share-photos');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share picture');
  await (await download).saveAs('screenshots/shared-picture.png');

  await member.call('PATCH', '/me', { hideScores: true });
  await page.reload();
  await expect(getVisibleText(page, 'Your latest scan')).toBeVisible();
  await openTab(page, 'Plan');
  await captureScreenshots(page, 'plan-day-31');
  await pressButton(page, 'Review week 3');
  await captureScreenshots(page, 'review-scores-hidden');
  await pressButton(page, 'Close');
  await pressButton(page, 'Your 30-day report');
  await captureScreenshots(page, 'report-scores-hidden');
});

test('day 31 of a free member', async ({ page }) => {
  await openApp(page, await Member.createWithHistory('free', { planDay: 31 }));
  await getVisibleText(page, /needs Premium/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'home-day-31-free');
  await pressButton(page, 'Your 30-day report');
  await captureScreenshots(page, 'report-one-scan');
});

import { API_URL } from './support/environment';
import { Member } from './support/Member';
import { expect, getVisibleText, pressButton, test } from './support/preview';
import { createWebcamOptions, getResultHeading, openFirstScan, takePhoto } from './support/scan';

test.use({ launchOptions: createWebcamOptions('portrait'), permissions: ['camera'] });

test('a selfie gives a face shape, four scores and improvements (check 3)', async ({ page }) => {
  const member = await Member.create({ photoConsent: false });
  await openFirstScan(page, member);
  await pressButton(page, 'Agree and continue');

  await takePhoto(page);

  await expect(getResultHeading(page)).toBeVisible();
  const [scan] = (await member.call('GET', '/scans')).items;
  for (const name of [
    `${scan.faceShape} face`,
    `Potential, ${scan.potentialScore} out of 100`,
    `Skin clarity, ${scan.skinClarity} out of 100`,
    `Jawline, ${scan.jawline} out of 100`,
    `Symmetry, ${scan.symmetry} out of 100`,
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  expect(scan.improvements.length).toBeGreaterThanOrEqual(3);
  for (const { note } of scan.improvements) {
    await expect(getVisibleText(page, note)).toBeVisible();
  }
});

test('the WebSocket connects with no token in its URL', async ({ page }) => {
  const socketUrls = new Set<string>();
  const messages: unknown[] = [];
  page.on('websocket', (socket) => {
    socketUrls.add(socket.url());
    socket.on('framereceived', ({ payload }) => messages.push(JSON.parse(String(payload))));
  });
  await openFirstScan(page);

  await takePhoto(page);

  await expect(getResultHeading(page)).toBeVisible();
  await expect.poll(() => messages).toContainEqual({ type: 'ready' });
  const apiUrls = [...socketUrls].filter((url) => new URL(url).host === new URL(API_URL).host);
  expect(apiUrls).toEqual([`${API_URL.replace('http', 'ws')}/events`]);
});

test('the result arrives by polling when the WebSocket is down', async ({ page }) => {
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await openFirstScan(page);

  await takePhoto(page);

  await expect(getResultHeading(page)).toBeVisible();
});

test('a failed upload keeps its photo across a restart', async ({ page }) => {
  await page.route(`${API_URL}/scans`, (route) => route.abort());
  await openFirstScan(page);
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unroute(`${API_URL}/scans`);
  await page.reload();
  await pressButton(page, 'Continue my scan');
  await pressButton(page, 'Finish this scan');

  await expect(getResultHeading(page)).toBeVisible();
});

test('retry after a lost response finds the scan on the server', async ({ page }) => {
  const member = await Member.create();
  const scanUrl = new RegExp(`${API_URL}/scans/[0-9a-f-]{36}$`);
  await page.route(scanUrl, (route) => route.abort());
  // An event would start a sync, which finds the scan without the retry.
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await openFirstScan(page, member);
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unroute(scanUrl);
  await page.route(`${API_URL}/scans`, (route) => route.abort());
  await pressButton(page, 'Try again');

  await expect(getResultHeading(page)).toBeVisible();
  expect((await member.call('GET', '/scans')).items).toHaveLength(1);
});

test('a free member who scanned today waits 7 days (check 6)', async ({ page }) => {
  await openFirstScan(page);
  await takePhoto(page);
  await pressButton(page, 'Delete this scan');
  await pressButton(page, 'Delete scan');

  await pressButton(page, 'Next scan in 7 days');

  await expect(getVisibleText(page, 'Your next scan is available in 7 days')).toBeVisible();
  await pressButton(page, 'Scan more with Premium');
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});

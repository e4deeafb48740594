import { expect, test as baseTest, type Page } from '@playwright/test';

import type { FakeState } from '../../dev/fakeApi/state';
import { API_URL } from './environment';
import type { Member } from './Member';

// Chromium reports failed requests itself, and MediaPipe logs its set-up as warnings and errors.
const FOREIGN_MESSAGE =
  /Failed to load resource|WebSocket connection to|gl_context|GL Driver|WebGL|XNNPACK/;

/** React's development build records a task and a measure for each element when these exist. */
function disableReactProfiling() {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
}

/** Fails a test when the page logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await page.addInitScript(disableReactProfiling);
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !FOREIGN_MESSAGE.test(message.text())) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

async function loadPreview(page: Page, query: string, awaitsSession: boolean) {
  const parameters = new URLSearchParams(query);
  if (awaitsSession) {
    parameters.set('awaitSession', '');
  }
  await page.goto(`/index.html?${parameters}`);
  await page.waitForFunction(() => window.aglowPreview !== undefined);
}

/** Opens the app as `member`, or else with the session that the page has stored, if any. */
export async function openApp(page: Page, member?: Member, query = '') {
  await loadPreview(page, query, member !== undefined);
  if (member) {
    await page.evaluate((session) => window.aglowPreview.openSession(session), member.session);
  }
}

/** Opens the app signed in, and waits until the server can send it events. */
export async function openAppAndAwaitSocket(page: Page, member: Member) {
  const firstFrame = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, member);
  await firstFrame;
}

/** Opens the app signed in on the fake API, which then holds `state`. */
export async function openAppOnFakeApi(page: Page, state: Partial<FakeState>, query = '') {
  await loadPreview(page, `?api=fake${query}`, true);
  await page.evaluate((overrides) => {
    const { fakeApi, openSession } = window.aglowPreview;
    const { accessToken, refreshToken, user } = Object.assign(fakeApi!.state, overrides);
    return openSession({ accessToken, refreshToken: refreshToken!, user });
  }, state);
}

/** Cuts the page off from the API. Unlike `setOffline`, the page can still be reloaded. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  function setOnline(isOnline: boolean) {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  }
  if (isEnabled) {
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  } else {
    await page.unroute(`${API_URL}/**`);
  }
  await page.addInitScript(setOnline, !isEnabled);
  await page.evaluate(setOnline, !isEnabled);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Finds text on the visible screen only; covered screens and other tabs stay in the page. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

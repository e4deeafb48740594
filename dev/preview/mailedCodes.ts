import axios, { type AxiosAdapter } from 'axios';

const MAILING_PATHS = ['/auth/signup', '/auth/code', '/me/email/code'];
const POLL_INTERVAL_MS = 500;
const POLL_COUNT = 20;

async function fetchNewestCode(baseUrl: string, email: string): Promise<string | null> {
  const response = await fetch(`${baseUrl}/dev/mail/${encodeURIComponent(email)}`).catch(
    () => null,
  );
  return response?.ok ? (await response.json()).code : null;
}

/** Shows the code in the page's bar once the worker has mailed it. A tap hides the bar. */
async function showNextCode(
  baseUrl: string,
  email: string,
  previousCode: string | null,
): Promise<void> {
  const bar = document.getElementById('mailed-code') as HTMLElement;
  bar.onclick = () => (bar.hidden = true);
  for (let pollIndex = 0; pollIndex < POLL_COUNT; pollIndex += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const code = await fetchNewestCode(baseUrl, email);
    if (code !== null && code !== previousCode) {
      bar.textContent = `Development mail: ${code}`;
      bar.hidden = false;
      return;
    }
  }
}

/** The browser's transport, which also shows the code that a request causes to be mailed. */
export function createMailWatchingAdapter(baseUrl: string): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');
  return async (request) => {
    if (!MAILING_PATHS.includes(request.url ?? '')) {
      return sendRequest(request);
    }
    const { email } = JSON.parse(request.data);
    const previousCode = await fetchNewestCode(baseUrl, email);
    const response = await sendRequest(request);
    void showNextCode(baseUrl, email, previousCode);
    return response;
  };
}

import type { DeviceAdapters } from '../../src/device/types';
import type { Session } from '../../src/types/api';
import { resolveTimeZone } from '../../src/utils/timeZones';

const PERSONA_LABELS = { new: 'New', free: 'Free, day 9', premium: 'Premium, day 23' };

/** Fills the page's bar of test logins, and shows it while the keychain holds no session. */
export async function offerTestLogins(
  device: DeviceAdapters,
  baseUrl: string,
  openSession: (session: Session) => Promise<void>,
): Promise<void> {
  const bar = document.getElementById('test-logins') as HTMLElement;
  const caption = bar.querySelector('span') as HTMLElement;

  async function logIn(persona: string): Promise<void> {
    const response = await fetch(`${baseUrl}/dev/logins`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        persona,
        timeZone: resolveTimeZone(device.locale.getTimeZone(), Date.now()),
      }),
    }).catch(() => null);
    caption.textContent = response?.ok ? 'Test login' : 'No server';
    if (response?.ok) {
      await openSession(await response.json());
    }
  }

  for (const [persona, label] of Object.entries(PERSONA_LABELS)) {
    const button = bar.appendChild(document.createElement('button'));
    button.textContent = label;
    button.onclick = () => logIn(persona);
  }

  const keychain = device.secretStorage;
  async function updateBar(): Promise<void> {
    bar.hidden = 'accessToken' in JSON.parse((await keychain.read()) ?? '{}');
  }
  device.secretStorage = {
    read: () => keychain.read(),
    write: (secret) => keychain.write(secret).then(updateBar),
    clear: () => keychain.clear().then(updateBar),
  };
  await updateBar();
}

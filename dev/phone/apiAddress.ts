const API_PORT = 8000;

/**
 * The dev server runs beside Metro, so the host in `bundleUrl` is right for a phone on Wi-Fi, the
 * iOS simulator (localhost), the Android emulator (10.0.2.2) and `adb reverse` (localhost).
 */
export function getDevApiBaseUrl(bundleUrl: string): string {
  const host = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(bundleUrl)?.[1];
  if (!host) {
    throw new Error(`The bundle came from ${bundleUrl}, not from Metro. Start "npm run dev".`);
  }
  return `http://${host}:${API_PORT}`;
}

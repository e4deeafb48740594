/** Browser tests run their own servers, database and Redis keys beside the development ones. */
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const API_PORT = process.env.E2E_API_PORT ?? '8100';
const INSTANCE_NAME = `aglow_e2e_${API_PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8182';
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const DATA_DIRECTORY = path.join(tmpdir(), INSTANCE_NAME);

function getDatabaseUrl() {
  const url = process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@localhost:5432/aglow';
  return url.replace(/\/[^/?]*(\?.*)?$/, `/${INSTANCE_NAME}$1`);
}

export const SERVER_ENVIRONMENT = {
  API_HOST: '127.0.0.1',
  API_PORT,
  DATA_DIRECTORY,
  DATABASE_URL: getDatabaseUrl(),
  REDIS_KEY_PREFIX: INSTANCE_NAME,
};

export const CHROMIUM_ARGUMENTS = ['--disable-background-networking', '--disable-quic'];

export function findChromium(names = CHROMIUM_NAMES) {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = names.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...candidates, MACOS_CHROMIUM].find(existsSync);
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** The headless shell starts no browser interface for each test, but has no camera. */
export function findFastestChromium() {
  return findChromium(['chromium-headless-shell', ...CHROMIUM_NAMES]);
}

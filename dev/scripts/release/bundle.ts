import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { relative } from 'node:path';

import { transformSync } from 'esbuild';

import { assertEmpty, runCommand } from './support';

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

const DEV_SOURCE_PATTERN =
  /^(dev|e2e|server)\/|^src\/.*\.test\.|^node_modules\/(react-native-web|react-dom|sql\.js|@mediapipe)\//;
// The dev server's login routes, test accounts, and fake receipts and identity tokens.
const TEST_LOGIN_PATTERN = /["'`](\/dev\/|[\w.+-]+@example\.com|dev:)/;

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Throws when a module of the bundle comes from dev tooling, or one of ours holds a test login. */
export function assertNoDevCode({ sources, sourcesContent }: SourceMap): void {
  const paths = sources.map((source) => relative('.', source));
  if (!paths.includes('index.js')) {
    throw new Error('The source map does not list index.js, so its paths cannot be judged.');
  }
  assertEmpty(
    paths.filter((path) => DEV_SOURCE_PATTERN.test(path)),
    'The bundle holds development code',
  );
  assertEmpty(
    paths.filter(
      (path, index) =>
        !path.startsWith('node_modules/') && TEST_LOGIN_PATTERN.test(sourcesContent[index] ?? ''),
    ),
    'The bundle holds a test login',
  );
}

function measureMinifiedBytes(bundlePath: string): number {
  const { code } = transformSync(readFileSync(bundlePath, 'utf8'), { minify: true });
  return Buffer.byteLength(code);
}

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

export function checkBundle(platform: 'ios' | 'android'): string {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also hand Hermes the bundle unminified.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevCode(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));

  const bundleBytes = measureMinifiedBytes(bundlePath);
  if (bundleBytes >= MAX_BUNDLE_BYTES) {
    throw new Error(
      `${bundlePath} has ${bundleBytes} minified bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    );
  }
  const bytecodePath = `${outputDirectory}/index.hbc`;
  // The optimiser takes most of the time, and the compiler rejects the same syntax without it.
  runCommand(HERMES_COMPILER, ['-emit-binary', '-O0', '-w', `-out=${bytecodePath}`, bundlePath]);
  return `${formatMegabytes(bundleBytes)} of minified JavaScript, which Hermes compiles`;
}

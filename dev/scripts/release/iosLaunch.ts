import { readFileSync } from 'node:fs';

import { assertEmpty } from './support';

/** What an iPhone build needs in order to start: a description, a file and the text that shows it. */
const REQUIREMENTS: [description: string, path: string, pattern: RegExp][] = [
  [
    'a scene manifest that names SceneDelegate',
    'ios/Aglow/Info.plist',
    /UIApplicationSceneManifest[^]+\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate/,
  ],
  ["the scene's URL handler", 'ios/Aglow/SceneDelegate.swift', /openURLContexts/],
  ['AppDelegate.window', 'ios/Aglow/AppDelegate.swift', /^\s+window = /m],
  ['the local network text', 'ios/Aglow/Info.plist', /NSLocalNetworkUsageDescription/],
  ['the Face ID text', 'ios/Aglow/Info.plist', /NSFaceIDUsageDescription/],
  ['the pod deployment targets', 'ios/Podfile', /post_install[^]+IPHONEOS_DEPLOYMENT_TARGET/],
  ['SKIP_BUNDLING in Debug', 'ios/.xcode.env', /Debug[^]+SKIP_BUNDLING=1/],
  ['a device as the target of npm run ios', 'package.json', /run-ios --device/],
];

export function checkIosLaunch(): string {
  assertEmpty(
    REQUIREMENTS.filter(([, path, pattern]) => !pattern.test(readFileSync(path, 'utf8'))).map(
      ([description, path]) => `${description} (${path})`,
    ),
    'Missing',
  );
  return `${REQUIREMENTS.length} launch requirements are present`;
}

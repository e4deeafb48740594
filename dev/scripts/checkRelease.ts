/** `npm run check:release`: every check of a store build that needs neither Xcode nor Android's SDK. */
import { checkBundle } from './release/bundle';
import { checkIosLaunch } from './release/iosLaunch';
import { checkAutolinking, checkCodegen } from './release/nativeModules';
import { checkPatches } from './release/patches';
import { checkKotlin, checkSwift, checkXml } from './release/syntax';
import { checkXcodeProject } from './release/xcodeProject';

/** Each returns a summary, and throws on a failure. */
const CHECKS: Record<string, () => string> = {
  kotlin: checkKotlin,
  swift: checkSwift,
  xml: checkXml,
  xcode: checkXcodeProject,
  launch: checkIosLaunch,
  patches: checkPatches,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  ios: () => checkBundle('ios'),
  android: () => checkBundle('android'),
};

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  try {
    const runCheck = CHECKS[name];
    if (!runCheck) {
      throw new Error(`Unknown check. Choose from: ${Object.keys(CHECKS).join(', ')}.`);
    }
    console.log(`ok    ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

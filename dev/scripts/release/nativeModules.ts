import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { dependencies } from '../../../package.json';
import { assertEmpty, runCommand } from './support';

const CODEGEN_DIRECTORY = 'build/codegen';
const KOTLIN_MODULE = 'android/app/src/main/java/app/aglow/mobile/billing/BillingModule.kt';
const OBJECTIVE_C_MODULE = 'ios/Aglow/Billing/RCTNativeBilling.mm';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { ios: unknown; android: unknown } } | undefined>;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some((name) => name.endsWith('.podspec'));
}

export function checkAutolinking(): string {
  const config: AutolinkingConfig = JSON.parse(runCommand('react-native', ['config']));
  const nativePackages = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );
  assertEmpty(
    nativePackages.filter((name) => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.ios || !platforms.android;
    }),
    'Not linked on both platforms',
  );
  return `${nativePackages.length} libraries link on both platforms`;
}

function readGeneratedFile(fileName: string, directoryName: string): string {
  const path = readdirSync(CODEGEN_DIRECTORY, { recursive: true, encoding: 'utf8' }).find(
    (candidate) => basename(candidate) === fileName && candidate.includes(directoryName),
  );
  if (!path) {
    throw new Error(`Codegen wrote no ${fileName} under ${directoryName}.`);
  }
  return readFileSync(join(CODEGEN_DIRECTORY, path), 'utf8');
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Runs codegen, and checks that both billing modules declare every method of the spec. */
export function checkCodegen(): string {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);

  const javaSpec = readGeneratedFile('NativeBillingSpec.java', 'android');
  const methodNames = javaSpec.match(/(?<=abstract void )\w+/g) ?? [];
  const kotlinSource = readFileSync(KOTLIN_MODULE, 'utf8');
  assertEmpty(
    methodNames.filter((name) => !kotlinSource.includes(`override fun ${name}(`)),
    `${KOTLIN_MODULE} lacks`,
  );

  const [protocol = ''] = readGeneratedFile('AglowSpecs.h', 'ios').split('@end');
  const signatures = protocol.match(/^- \(void\)[^;]+/gm) ?? [];
  const objectiveCSource = removeWhitespace(readFileSync(OBJECTIVE_C_MODULE, 'utf8'));
  assertEmpty(
    signatures.filter((signature) => !objectiveCSource.includes(removeWhitespace(signature))),
    `${OBJECTIVE_C_MODULE} lacks`,
  );

  if (!readGeneratedFile('RCTModuleProviders.mm', 'ios').includes('RCTNativeBilling')) {
    throw new Error('codegenConfig in package.json does not register RCTNativeBilling.');
  }
  return `${methodNames.length} Kotlin and ${signatures.length} Objective-C++ methods match the spec`;
}

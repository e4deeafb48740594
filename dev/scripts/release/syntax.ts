import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { assertEmpty, listFiles, runCommand } from './support';

const XML_PATHSPECS = [
  'android/*.xml',
  ...['plist', 'entitlements', 'xcprivacy', 'storyboard', 'xcscheme'].map(
    (extension) => `ios/*.${extension}`,
  ),
];
const PARSE_XML_SCRIPT = `
import sys, xml.etree.ElementTree
for path in sys.argv[1:]:
    print(path)
    xml.etree.ElementTree.parse(path)
`;

export function checkKotlin(): string {
  const paths = listFiles('android/*.kt');
  runCommand('ktlint', ['--relative', ...paths]);
  return `${paths.length} files pass ktlint`;
}

export function checkSwift(): string {
  registerDynamicLanguage({ swift });
  const paths = listFiles('ios/*.swift');
  const errorLocations = paths.flatMap((path) =>
    parse('swift', readFileSync(path, 'utf8'))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map((node) => `${path}:${node.range().start.line + 1}`),
  );
  assertEmpty(errorLocations, 'Syntax errors');
  return `${paths.length} files parse`;
}

export function checkXml(): string {
  const paths = listFiles(...XML_PATHSPECS);
  runCommand('python3', ['-c', PARSE_XML_SCRIPT, ...paths]);
  return `${paths.length} manifests, resources and property lists parse`;
}

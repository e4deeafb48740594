import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fonts } from '../../../src/config/theme';
import { parseOpenStepPlist } from './openStepPlist';
import { assertEmpty, listFiles } from './support';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
}

type XcodeObjects = Record<string, XcodeObject>;

/** Lists the id and path of each file under a group, without CocoaPods' and the SDK's files. */
function listGroupFiles(objects: XcodeObjects, id: string, directory: string): [string, string][] {
  const { path = '', sourceTree, children } = objects[id] as XcodeObject;
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  const fullPath = join(directory, path);
  return children?.flatMap((child) => listGroupFiles(objects, child, fullPath)) ?? [[id, fullPath]];
}

/** Checks that the project's references resolve, and that it builds every source and resource. */
export function checkXcodeProject(): string {
  const text = readFileSync('ios/Aglow.xcodeproj/project.pbxproj', 'utf8');
  const project = parseOpenStepPlist(text) as unknown as {
    objects: XcodeObjects;
    rootObject: string;
  };
  const { objects, rootObject } = project;
  const referencedIds = text.match(/\b[0-9A-F]{24}\b/g) ?? [];
  assertEmpty(
    referencedIds.filter((id) => !(id in objects)),
    'Ids without an object',
  );

  const pathsById = new Map(listGroupFiles(objects, objects[rootObject]?.mainGroup ?? '', 'ios'));
  assertEmpty(
    [...pathsById.values()].filter((path) => !existsSync(path)),
    'Missing files',
  );

  const builtPaths = Object.values(objects)
    .flatMap(({ files = [] }) => files)
    .map((buildFileId) => pathsById.get(objects[buildFileId]?.fileRef ?? ''));
  const fontFileNames = Object.values(fonts).map((family) => `${family}.ttf`);
  const expectedPaths = [
    ...listFiles('ios/*.swift', 'ios/*.mm', 'ios/*.storyboard', 'ios/*.xcprivacy'),
    ...fontFileNames.map((fileName) => `src/assets/fonts/${fileName}`),
  ];
  assertEmpty(
    expectedPaths.filter((path) => !builtPaths.includes(path)),
    'In no build phase',
  );

  const infoPlist = readFileSync('ios/Aglow/Info.plist', 'utf8');
  assertEmpty(
    fontFileNames.filter((fileName) => !infoPlist.includes(fileName)),
    'Missing from UIAppFonts',
  );
  return `${Object.keys(objects).length} objects resolve`;
}

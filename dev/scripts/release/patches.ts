import { listFiles, runCommand } from './support';

/** A patch that applies in reverse is present in node_modules. */
export function checkPatches(): string {
  const paths = listFiles('patches/*.patch');
  runCommand('git', ['apply', '--reverse', '--check', ...paths]);
  return `${paths.length} patches are applied`;
}

import { spawnSync } from 'node:child_process';

/** Returns the command's standard output. Throws with all its output when it fails. */
export function runCommand(command: string, commandArguments: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw new Error(`Could not start ${command}: ${error.message}`);
  }
  if (status !== 0) {
    throw new Error(`${command} exited with status ${status}.\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Lists the files that match Git `pathspecs`, without ignored ones such as Pods and builds. */
export function listFiles(...pathspecs: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard'];
  return runCommand('git', ['ls-files', ...options, ...pathspecs])
    .split('\n')
    .filter(Boolean);
}

export function assertEmpty(items: string[], description: string): void {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

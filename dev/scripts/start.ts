/** `npm run dev`: prepares the database, then runs the API, the worker and both bundlers. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import concurrently from 'concurrently';

const PYTHON = '.venv/bin/python';
const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

/** The command prints its own reason when it fails. */
function runOrExit(command: string, commandArguments: string[], cwd: string): void {
  if (spawnSync(command, commandArguments, { cwd, stdio: 'inherit' }).status !== 0) {
    process.exit(1);
  }
}

async function start(): Promise<void> {
  if (!existsSync(`server/${PYTHON}`)) {
    exitWithMessage("Install the server's packages first: npm run install:server");
  }
  for (const [variable, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} is in use. Stop the program on it, or set ${variable}.`);
    }
  }
  runOrExit(PYTHON, ['-m', 'dev.prepare'], 'server');
  runOrExit('npm', ['run', '--silent', 'install:models'], '.');

  const metro = 'react-native start --no-interactive';
  const { result } = concurrently(
    [
      { name: 'api', command: `${PYTHON} -m dev.api`, cwd: 'server' },
      { name: 'worker', command: `${PYTHON} -m dev.worker`, cwd: 'server' },
      { name: 'metro', command: `${metro} --port ${PORTS.METRO_PORT} > /dev/null` },
      {
        name: 'preview',
        command: `npm run --silent preview -- --port ${PORTS.PREVIEW_PORT} > /dev/null`,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  console.log(`
  Browser preview   http://localhost:${PORTS.PREVIEW_PORT}/index.html
  API               http://localhost:${PORTS.API_PORT}
  Metro for phones  http://localhost:${PORTS.METRO_PORT}

  The first page load bundles the app and takes about a minute. Ctrl-C stops everything.
`);
  await result.catch(() => process.exit(1));
}

void start();

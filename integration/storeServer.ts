import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The API on a database of its own, with its real verifiers on the store mocks. */
export async function startStoreServer() {
  const server = spawn('.venv/bin/python', ['-m', 'tests.support.store_server'], {
    cwd: `${__dirname}/../server`,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const port = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const match = /^port (\d+)$/.exec(line);
      return match && resolve(match[1]);
    });
    server.on('exit', (code) => reject(new Error(`The store server exited with code ${code}`)));
  });
  const baseUrl = `http://127.0.0.1:${port}`;

  async function post(path: string, body: object = {}) {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`POST ${path} answered ${response.status} ${await response.text()}`);
    }
    return response.json();
  }

  async function stop() {
    server.stdin.end();
    await once(server, 'exit');
  }

  return { baseUrl, post, stop };
}

export type StoreServer = Awaited<ReturnType<typeof startStoreServer>>;

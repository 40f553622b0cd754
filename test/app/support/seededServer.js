import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { runInThisContext } from 'node:vm';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporaryDirectory';

const API_LINE_PATTERN = /^API:\s+(\S+)\/api$/;

/** Starts the development server in a child process, and gives the app a working `fetch`. */
export async function startSeededServer() {
  // jest-expo replaces `fetch` in the test's context, but not in Node's own.
  globalThis.fetch = runInThisContext('fetch');
  const dataDirectory = await createTemporaryDirectory();
  const child = spawn(process.execPath, ['dev/server.js'], {
    env: { PORT: '0', DATA_DIRECTORY: dataDirectory },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    exited.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const match = API_LINE_PATTERN.exec(line);
      if (match) resolve(match[1]);
    });
  });

  return {
    url,
    /** `loginName` is a key of TEST_LOGINS. Resolves to `{ user, token }`. */
    createSession: async (loginName) =>
      (await fetch(`${url}/dev/sessions/${loginName}`, { method: 'POST' })).json(),
    async stopServer() {
      child.kill('SIGKILL');
      await exited;
      await removeDirectory(dataDirectory);
    },
  };
}

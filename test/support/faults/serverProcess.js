import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startDevServer } from '../../../dev/api/startDevServer.js';
import { createFakeClock } from '../../fakes/fakeClock.js';
import { createStudent, createTutor } from '../marketplace.js';
import { createTemporaryDirectory, removeDirectory } from '../temporaryDirectory.js';
import { TEST_START_INSTANT } from '../testServer.js';

const ENTRY_PATH = path.join(import.meta.dirname, 'serverEntry.js');

/** Creates a data directory that has `pairCount` pairs of `{ tutor, student }` and is not open. */
export async function createDataDirectory(testContext, pairCount) {
  const dataDirectory = await createTemporaryDirectory();
  testContext.after(() => removeDirectory(dataDirectory));
  const clock = createFakeClock(TEST_START_INSTANT);
  const server = await startDevServer({ shouldSeed: false, dataDirectory, clock });
  const pairs = await Promise.all(
    Array.from({ length: pairCount }, async () => ({
      tutor: await createTutor(server),
      student: await createStudent(server),
    })),
  );
  await server.stopServer();
  return { dataDirectory, pairs, paymentService: server.context.paymentService };
}

/** The process loads its modules at once, but opens the database only in `startListening`. */
export function forkServer(testContext) {
  const child = fork(ENTRY_PATH, { execArgv: [] });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);

  async function waitForMessage() {
    const failure = exited.then((exitCode) => {
      throw new Error(`server process exited with code ${exitCode}`);
    });
    const [message] = await Promise.race([once(child, 'message'), failure]);
    return message;
  }

  function killServer() {
    child.kill('SIGKILL');
    return exited;
  }

  testContext.after(killServer);
  return {
    exited,
    killServer,
    /** Resolves to the server's URL. */
    async startListening({ dataDirectory, processorPort }) {
      child.send({ dataDirectory, processorPort, now: TEST_START_INSTANT });
      return (await waitForMessage()).url;
    },
    /** Resolves when the shutdown has begun. */
    async requestShutdown() {
      child.kill('SIGTERM');
      await waitForMessage();
    },
  };
}

/** A server that can be killed and replaced. `getUrl` waits for a restart in progress. */
export function startRestartableServer(testContext, options) {
  // Loading the modules takes most of a start, so the next processes load in advance.
  const processes = [forkServer(testContext), forkServer(testContext), forkServer(testContext)];
  let urlPromise = processes[0].startListening(options);
  let restartCount = 0;

  async function replaceProcess() {
    await processes.shift().killServer();
    processes.push(forkServer(testContext));
    return processes[0].startListening(options);
  }

  return {
    getUrl: () => urlPromise,
    getRestartCount: () => restartCount,
    killServer: () => processes[0].killServer(),
    async killAndRestart() {
      restartCount += 1;
      urlPromise = replaceProcess();
      await urlPromise;
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND_MS } from '@rehal/domain/time';
import { startScheduler } from './jobs/scheduler.js';
import { startRealtime } from './realtime/index.js';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Lets requests in progress finish, for up to SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer) {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // `close` skips a keep-alive connection that is busy when it is called.
  const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearTimeout(timeout);
  clearInterval(interval);
}

/** Starts HTTP, call signalling and the job scheduler. `stopServer` also closes the database. */
export async function startServer(context, app) {
  const httpServer = createServer(app);
  const { stopRealtime } = await startRealtime(context, httpServer);
  await once(httpServer.listen(context.settings.port, context.settings.host), 'listening');
  const { runDueJobs, stopScheduler } = startScheduler(context);

  async function stopServer() {
    await Promise.all([closeHttpServer(httpServer), stopRealtime(), stopScheduler()]);
    await context.database.closeDatabase();
  }

  return { port: httpServer.address().port, runDueJobs, stopServer };
}

export function stopOnSignal(stopServer) {
  let shutdown;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stopServer().then(() => process.exit(0));
    });
  }
}

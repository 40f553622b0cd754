// The entry point of the child process that serverProcess.js starts.
import { once } from 'node:events';
import { createDevSettings } from '../../../dev/api/settings.js';
import { createApp } from '../../../server/createApp.js';
import { openDatabase } from '../../../server/database.js';
import { createLogger } from '../../../server/logger.js';
import { createPushService } from '../../../server/pushService.js';
import { startServer, stopOnSignal } from '../../../server/startServer.js';
import { createFakeClock } from '../../fakes/fakeClock.js';
import { createFakeMailer } from '../../fakes/fakeMailer.js';
import { createProcessorClient } from '../../fakes/remoteProcessor.js';

process.on('disconnect', () => process.exit(1));
const [{ dataDirectory, processorPort, now }] = await once(process, 'message');

const settings = createDevSettings({ dataDirectory });
const database = await openDatabase(settings);
const context = {
  settings,
  database,
  logger: createLogger(settings, process.stderr),
  clock: createFakeClock(now),
  mailer: createFakeMailer(),
  paymentService: createProcessorClient(processorPort),
  pushService: createPushService(database),
};

const { port, stopServer } = await startServer(context, createApp(context));
stopOnSignal(() => {
  process.send({ isStopping: true });
  return stopServer();
});
process.send({ url: `http://${settings.host}:${port}` });

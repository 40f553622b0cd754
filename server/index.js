import { createApp } from './createApp.js';
import { openDatabase } from './database.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { createPushService } from './pushService.js';
import { readSettings } from './settings.js';
import { startServer, stopOnSignal } from './startServer.js';

const settings = readSettings(process.env);
const database = await openDatabase(settings);
const context = {
  settings,
  database,
  logger: createLogger(settings),
  clock: { getNow: () => new Date() },
  mailer: createMailer(settings),
  // No card processor is chosen, so only free lessons can be booked. See docs/payments.md.
  paymentService: null,
  pushService: createPushService(database),
};

const { port, stopServer } = await startServer(context, createApp(context));
stopOnSignal(stopServer);
context.logger.info({ host: settings.host, port }, 'server started');

import { createApp } from './createApp.js';
import { openDatabase } from './database.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { readSettings } from './settings.js';
import { startServer, stopOnSignal } from './startServer.js';

const settings = readSettings(process.env);
const context = {
  settings,
  database: await openDatabase(settings),
  logger: createLogger(settings),
  clock: { getNow: () => new Date() },
  mailer: createMailer(settings),
};

const { port, stopServer } = await startServer(context, createApp(context));
stopOnSignal(stopServer);
context.logger.info({ host: settings.host, port }, 'server started');

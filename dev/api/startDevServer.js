import { createApp } from '@rehal/server/createApp.js';
import { openDatabase } from '@rehal/server/database.js';
import { createLogger } from '@rehal/server/logger.js';
import { createMailer } from '@rehal/server/mailer.js';
import { handleError } from '@rehal/server/middleware/handleError.js';
import { createPushService } from '@rehal/server/pushService.js';
import { extendSlotIndex } from '@rehal/server/services/marketplace/slotIndex.js';
import { startServer } from '@rehal/server/startServer.js';
import cors from 'cors';
import express from 'express';
import { createCheckoutRouter } from '../payments/checkoutRouter.js';
import { createFakePaymentService } from '../payments/fakePaymentService.js';
import { seedDatabase } from '../seed/index.js';
import { createDevRouter } from './devRouter.js';
import { startMailbox } from './mailbox.js';
import { createSettableClock } from './settableClock.js';
import { createDevSettings } from './settings.js';

// The preview runs on another port. Other sites must not read the mailbox.
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const EXPOSED_HEADERS = ['X-Server-Time'];

/** Runs the production app with a mailbox, a settable clock, a fake processor and /dev routes. */
export async function startDevServer({
  shouldSeed = true,
  clock = createSettableClock(),
  ...settingOverrides
}) {
  const mailbox = await startMailbox();
  const settings = createDevSettings({ smtpUrl: mailbox.smtpUrl, ...settingOverrides });
  const database = await openDatabase(settings);
  const context = {
    settings,
    database,
    logger: createLogger(settings),
    clock,
    mailer: createMailer(settings),
    paymentService: createFakePaymentService(settings),
    pushService: createPushService(database),
  };
  if (shouldSeed) await seedDatabase(context);

  async function setClock(now) {
    context.clock.setNow(now);
    await server.runDueJobs();
    // A job run rebuilds a limited number of tutors, and a jump makes all of them due at once.
    let rebuiltCount;
    do rebuiltCount = await extendSlotIndex(context);
    while (rebuiltCount > 0);
  }

  const app = express()
    .disable('x-powered-by')
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: EXPOSED_HEADERS }))
    .use(createDevRouter({ context, mailbox, setClock }))
    .use(createCheckoutRouter(context.paymentService))
    .use(createApp(context))
    .use(handleError);
  const server = await startServer(context, app);
  // With port 0 the address is known only after listening.
  settings.publicUrl ??= `http://localhost:${server.port}`;

  let isRunning = true;
  async function stopServer() {
    if (!isRunning) return;
    isRunning = false;
    await server.stopServer();
    await mailbox.stopMailbox();
  }

  return { url: settings.publicUrl, port: server.port, context, mailbox, setClock, stopServer };
}

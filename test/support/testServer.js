import { addMinutes } from '@rehal/domain/time';
import { createDevSettings } from '../../dev/api/settings.js';
import { createFakePaymentService } from '../../dev/payments/fakePaymentService.js';
import { createApp } from '../../server/createApp.js';
import { openDatabase } from '../../server/database.js';
import { createLogger } from '../../server/logger.js';
import { startServer } from '../../server/startServer.js';
import { createFakeClock } from '../fakes/fakeClock.js';
import { createFakeMailer } from '../fakes/fakeMailer.js';
import { createFakePushService } from '../fakes/fakePushService.js';
import { createApiClient } from './apiClient.js';
import { createEmptyDatabase } from './emptyDatabase.js';
import { createTemporaryDirectory, removeDirectory } from './temporaryDirectory.js';

// A Monday.
export const TEST_START_INSTANT = '2027-03-01T08:00:00.000Z';

/** Starts the production app on an empty database and stops it when `testContext` ends. */
export async function startTestServer(
  testContext,
  { settings: settingOverrides, ...services } = {},
) {
  const dataDirectory = await createTemporaryDirectory();
  await createEmptyDatabase(dataDirectory);
  const settings = createDevSettings({ dataDirectory, logLevel: 'info', ...settingOverrides });
  const logLines = [];
  const database = await openDatabase(settings);
  const context = {
    settings,
    database,
    logger: createLogger(settings, { write: (line) => logLines.push(line) }),
    clock: createFakeClock(TEST_START_INSTANT),
    mailer: createFakeMailer(),
    paymentService: createFakePaymentService(settings),
    pushService: createFakePushService(database),
    ...services,
  };
  const { port, runDueJobs, stopServer } = await startServer(context, createApp(context));
  const url = `http://127.0.0.1:${port}`;
  settings.publicUrl ??= url;
  testContext.after(async () => {
    await stopServer();
    await removeDirectory(dataDirectory);
  });

  async function setClock(instant) {
    context.clock.setNow(instant);
    await runDueJobs();
  }

  return {
    url,
    context,
    models: context.database.models,
    mailbox: context.mailer,
    guest: createApiClient(url),
    logLines,
    runDueJobs,
    setClock,
    advanceClock: (minutes) => setClock(addMinutes(context.clock.getNow(), minutes)),
  };
}

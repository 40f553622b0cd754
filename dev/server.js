import path from 'node:path';
import { stopOnSignal } from '@rehal/server/startServer.js';
import { startDevServer } from './api/startDevServer.js';
import { DEFAULT_API_PORT } from './ports.js';
import { TEST_LOGINS } from './testLogins.js';

const DEFAULT_DATA_DIRECTORY = path.join(import.meta.dirname, '../data/development');

const { url, stopServer } = await startDevServer({
  host: process.env.DEV_HOST ?? '127.0.0.1',
  port: Number(process.env.PORT ?? DEFAULT_API_PORT),
  publicUrl: process.env.DEV_PUBLIC_URL,
  dataDirectory: path.resolve(process.env.DATA_DIRECTORY ?? DEFAULT_DATA_DIRECTORY),
});
stopOnSignal(stopServer);

console.log(`API:     ${url}/api`);
console.log(`Mailbox: ${url}/dev/emails`);
console.log('Test logins (the sign-in code arrives in the mailbox):');
for (const { email, description } of Object.values(TEST_LOGINS)) {
  console.log(`  ${email}: ${description}`);
}

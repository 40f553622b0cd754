import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';
import { DEFAULT_API_PORT, DEFAULT_PREVIEW_PORT } from './ports.js';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--phone needs a network interface with an IPv4 address');
  return lanAddress.address;
}

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } });
const hostName = options.phone ? findLanAddress() : 'localhost';
const serverUrl = `http://${hostName}:${process.env.PORT ?? DEFAULT_API_PORT}`;
const previewPort = Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);

console.log(`Preview: http://localhost:${previewPort}`);
const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'node dev/server.js',
      env: { DEV_HOST: options.phone ? '0.0.0.0' : '127.0.0.1', DEV_PUBLIC_URL: serverUrl },
    },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${previewPort} --${options.phone ? 'lan' : 'localhost'}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        // Only a phone needs the debugger download and the Bonjour announcement on the LAN.
        EXPO_UNSTABLE_HEADLESS: String(!options.phone),
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});

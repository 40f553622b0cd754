import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { expect } from '@playwright/test';
import which from 'which';
import { findFreePort } from './freePort.js';

// null when coturn is not installed.
export const COTURN_PATH = which.sync('turnserver', { nothrow: true });
const LOOPBACK_ADDRESS = '127.0.0.1';

async function probePort(port) {
  const socket = connect(port, LOOPBACK_ADDRESS);
  await once(socket, 'connect');
  socket.destroy();
}

/** Starts a relay on loopback that shares the server's `turnSecret`. */
export async function startCoturn({ turnSecret, dataDirectory }) {
  const port = await findFreePort();
  const options = [
    '-n',
    `--listening-ip=${LOOPBACK_ADDRESS}`,
    `--relay-ip=${LOOPBACK_ADDRESS}`,
    `--listening-port=${port}`,
    '--allow-loopback-peers',
    '--use-auth-secret',
    `--static-auth-secret=${turnSecret}`,
    '--realm=rehal.example',
    '--no-cli',
    '--no-tls',
    '--no-dtls',
    '--log-file=stdout',
    `--pidfile=${path.join(dataDirectory, 'coturn.pid')}`,
    `--userdb=${path.join(dataDirectory, 'coturn.sqlite')}`,
  ];
  const child = spawn(COTURN_PATH, options, { stdio: 'ignore' });
  await expect(() => probePort(port)).toPass();
  return { turnUrl: `turn:${LOOPBACK_ADDRESS}:${port}`, stopCoturn: () => child.kill('SIGKILL') };
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const HOST = '127.0.0.1';

/** Forwards `port` to `targetPort`. While `isOffline` is true, it resets every new connection. */
export async function startTcpProxy(testContext, targetPort) {
  const server = createServer((socket) => {
    if (proxy.isOffline) socket.resetAndDestroy();
    else pipeline(socket, connect(targetPort, HOST), socket, () => socket.destroy());
  });
  await once(server.listen(0, HOST), 'listening');
  testContext.after(() => server.close());
  const proxy = { port: server.address().port, isOffline: false };
  return proxy;
}

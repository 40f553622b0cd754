import { SIGNALLING_PATH } from '@rehal/domain/liveLessons/signalling';
import { handshakeSchema } from '@rehal/domain/schemas/calls';
import { SECOND_MS } from '@rehal/domain/time';
import { Server } from 'socket.io';
import { parseInput } from '../parseInput.js';
import { admitParticipant } from '../services/liveLessons/participants.js';
import { saveRooms } from '../services/liveLessons/rooms.js';
import { handleConnection } from './connection.js';
import { serializeError } from './serializeError.js';

const SERVER_OPTIONS = {
  path: SIGNALLING_PATH,
  transports: ['websocket'],
  serveClient: false,
  // In bytes. The largest message is a session description.
  maxHttpBufferSize: 64 * 1024,
  // Both sides notice a silent network loss within the sum of these two.
  pingInterval: 4 * SECOND_MS,
  pingTimeout: 6 * SECOND_MS,
  // A pre-join screen renews its token when this closes its transport. Keep it below the token lifetime.
  connectTimeout: 20 * SECOND_MS,
};

async function authenticateSocket(context, socket, next) {
  try {
    const handshake = parseInput(handshakeSchema, socket.handshake.auth);
    socket.data = { handshake, membership: await admitParticipant(context, handshake) };
    next();
  } catch (error) {
    const data = serializeError(context, error);
    next(Object.assign(new Error(data.message), { data }));
  }
}

export function startRealtime(context, httpServer) {
  const io = new Server(httpServer, SERVER_OPTIONS);
  io.use((socket, next) => authenticateSocket(context, socket, next));
  io.on('connection', (socket) => handleConnection(context, socket));

  async function stopRealtime() {
    // Clients reconnect after their transport closes. The caller closes the HTTP server.
    io.engine.close();
    await saveRooms(context);
  }

  return { stopRealtime };
}

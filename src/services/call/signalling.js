import { SIGNALLING_PATH } from '@rehal/domain/liveLessons/signalling';
import { SECOND_MS } from '@rehal/domain/time';
import { io } from 'socket.io-client';
import { isTransientError } from '../../api/ApiError';

const RETRY_DELAY_MS = SECOND_MS;
const SOCKET_OPTIONS = {
  path: SIGNALLING_PATH,
  transports: ['websocket'],
  forceNew: true,
  autoConnect: false,
  timeout: 8 * SECOND_MS,
  // Every attempt first needs a new token over HTTP, which can fail too.
  reconnection: false,
};

/**
 * Connects, and reconnects until it is closed or refused. `getHandshake` resolves to the socket's
 * `auth`. `handlers` maps server events, and "disconnect", to functions.
 */
export function openSignalling({ serverUrl, getHandshake, handlers, onRefusal }) {
  const socket = io(serverUrl, SOCKET_OPTIONS);
  let retryTimer = null;
  let isClosed = false;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(connectSocket, RETRY_DELAY_MS);
  }

  /** `error` is undefined when the transport failed. */
  function handleFailure(error) {
    if (isClosed) return;
    socket.disconnect();
    if (!error || isTransientError(error)) scheduleRetry();
    else onRefusal(error);
  }

  async function connectSocket() {
    try {
      socket.auth = await getHandshake();
      if (!isClosed) socket.connect();
    } catch (error) {
      handleFailure(error);
    }
  }

  for (const [eventName, handleEvent] of Object.entries(handlers))
    socket.on(eventName, handleEvent);
  socket.on('connect_error', (error) => handleFailure(error.data));
  socket.on('disconnect', scheduleRetry);
  connectSocket();

  return {
    /** Drops the event while disconnected: the session resends its state when it reconnects. */
    sendEvent(eventName, payload) {
      if (socket.connected) socket.emit(eventName, payload);
    },
    closeSignalling() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}

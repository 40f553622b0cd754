import { SIGNALLING_PATH } from '@rehal/domain/liveLessons/signalling';
import { SECOND_MS } from '@rehal/domain/time';
import { io } from 'socket.io-client';
import { isTransientError } from '../../api/ApiError';

export const RETRY_DELAY_MS = SECOND_MS;
const SOCKET_OPTIONS = {
  path: SIGNALLING_PATH,
  transports: ['websocket'],
  forceNew: true,
  autoConnect: false,
  timeout: 8 * SECOND_MS,
  // Every attempt first needs a new token over HTTP, which can fail too.
  reconnection: false,
};

export function createSocket(serverUrl) {
  return io(serverUrl, SOCKET_OPTIONS);
}

/** `error` is undefined when the transport failed. A token can expire while the app is suspended. */
function canRetry(error) {
  return !error || isTransientError(error) || error.code === 'invalid_call_token';
}

/**
 * Connects, and reconnects until it is closed or refused. `createHandshake(credentials)` returns the
 * socket's `auth`. `handlers` maps server events, and "disconnect", to functions. The first attempt
 * uses the optional `standbyConnection`.
 */
export function openSignalling(options) {
  const { serverUrl, standbyConnection, getCredentials, createHandshake, handlers, onRefusal } =
    options;
  const socket = standbyConnection?.socket ?? createSocket(serverUrl);
  let retryTimer = null;
  let isClosed = false;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(() => connectSocket(), RETRY_DELAY_MS);
  }

  function handleFailure(error) {
    if (isClosed) return;
    socket.disconnect();
    if (canRetry(error)) scheduleRetry();
    else onRefusal(error);
  }

  async function connectSocket(credentials) {
    try {
      socket.auth = createHandshake(credentials ?? (await getCredentials()));
      if (!isClosed) socket.connect();
    } catch (error) {
      handleFailure(error);
    }
  }

  for (const [eventName, handleEvent] of Object.entries(handlers))
    socket.on(eventName, handleEvent);
  socket.on('connect_error', (error) => handleFailure(error.data));
  socket.on('disconnect', scheduleRetry);
  connectSocket(standbyConnection?.credentials);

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

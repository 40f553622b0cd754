import { SECOND_MS } from '@rehal/domain/time';
import { RateLimiter } from 'limiter';
import { ApiError } from '../errors.js';
import { addParticipant, removeParticipant } from '../services/liveLessons/participants.js';
import { dispatchEvent } from './events.js';
import { serializeError } from './serializeError.js';

// Allows for the burst of ICE candidates from a phone with several network interfaces.
const EVENT_LIMIT = { tokensPerInterval: 150, interval: 5 * SECOND_MS };
const VOLUNTARY_DISCONNECT_REASON = 'client namespace disconnect';

function assertWithinLimit(limiter) {
  if (limiter.tryRemoveTokens(1)) return;
  const message = `limit is ${EVENT_LIMIT.tokensPerInterval} events per ${EVENT_LIMIT.interval} ms`;
  throw new ApiError(429, 'rate_limited', message);
}

export function handleConnection(context, socket) {
  const { handshake, membership } = socket.data;
  const limiter = new RateLimiter(EVENT_LIMIT);
  const participant = {
    clientId: handshake.clientId,
    status: handshake.status,
    sendEvent: (eventName, payload) => socket.emit(eventName, payload),
    disconnect: () => socket.disconnect(true),
  };
  const isCurrent = () => membership.room.participants[membership.role] === participant;

  function handleEvent(eventName, payload) {
    try {
      assertWithinLimit(limiter);
      dispatchEvent(context, membership, eventName, payload);
      return {};
    } catch (error) {
      return { error: serializeError(context, error) };
    }
  }

  socket.onAny((eventName, payload, acknowledge) => {
    if (!isCurrent()) return;
    const reply = handleEvent(eventName, payload);
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
  socket.on('disconnect', (reason) => {
    if (!isCurrent()) return;
    removeParticipant(context, membership, { hasLeft: reason === VOLUNTARY_DISCONNECT_REASON });
  });
  addParticipant(context, membership, participant);
}

import {
  boardSchema,
  clipSchema,
  concealmentSchema,
  pointerSchema,
  signalSchema,
  statusSchema,
} from '@rehal/domain/schemas/calls';
import { ApiError, createNotFoundError } from '../errors.js';
import { parseInput } from '../parseInput.js';
import { sendToPeer, updateStatus, updateView } from '../services/liveLessons/participants.js';

const storeStatus = ({ context, membership, payload }) =>
  updateStatus(context, membership, payload);
const storeView = ({ membership, eventName, payload }) =>
  updateView(membership, eventName, payload);
const relayEvent = ({ membership, eventName, payload }) =>
  sendToPeer(membership, eventName, payload);

export const CLIENT_EVENTS = new Map([
  ['status', { schema: statusSchema, handleEvent: storeStatus }],
  ['signal', { schema: signalSchema, handleEvent: relayEvent }],
  ['pointer', { schema: pointerSchema, handleEvent: storeView, isTutorOnly: true }],
  ['concealment', { schema: concealmentSchema, handleEvent: storeView, isTutorOnly: true }],
  ['board', { schema: boardSchema, handleEvent: storeView, isTutorOnly: true }],
  ['clip', { schema: clipSchema, handleEvent: relayEvent, isTutorOnly: true }],
]);

/** `membership` is the sender's `{ room, role }`. Throws an ApiError for a refused event. */
export function dispatchEvent(context, membership, eventName, input) {
  const event = CLIENT_EVENTS.get(eventName);
  if (!event) throw createNotFoundError('event');
  if (event.isTutorOnly && membership.role !== 'tutor') {
    throw new ApiError(403, 'tutor_only', `only the tutor may send ${eventName}`);
  }
  event.handleEvent({ context, membership, eventName, payload: parseInput(event.schema, input) });
}

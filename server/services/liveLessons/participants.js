import { NO_CONCEALMENT } from '@rehal/domain/liveLessons/concealment';
import { isOpeningVerseRecited } from '@rehal/domain/liveLessons/recitedRange';
import { getOtherRole } from '@rehal/domain/liveLessons/signalling';
import { getLessonRole } from '@rehal/domain/marketplace/lessons';
import { QURAN_RANGE } from '@rehal/domain/verseKeys';
import { ApiError } from '../../errors.js';
import { markLessonLive } from '../marketplace/lessonCompletion.js';
import { verifyCallToken } from './callTokens.js';
import { findJoinableLesson } from './lessonAccess.js';
import { findLastRecitation } from './progress.js';
import { countAttendance, getRooms } from './rooms.js';

async function createInitialView(context, learnerId) {
  const recitation = await findLastRecitation(context, learnerId);
  const verseKey = recitation?.range.lastVerseKey ?? QURAN_RANGE.firstVerseKey;
  return {
    pointer: { verseKey, wordKey: null },
    concealment: NO_CONCEALMENT,
    board: { content: null },
  };
}

async function loadRoom(context, lesson) {
  const { id, learnerId, startAt, durationMin } = lesson;
  const { tutorFirstJoinedAt, tutorPresentMs, studentPresentMs, mediaConnectedMs } = lesson;
  const savedRoom = await context.database.models.LessonRoom.findByPk(id);
  return {
    lesson: { id, learnerId, startAt, durationMin },
    participants: {},
    view: savedRoom?.view ?? (await createInitialView(context, learnerId)),
    pointedVerseKeys: new Set(savedRoom?.pointedVerseKeys),
    attendance: { tutorFirstJoinedAt, tutorPresentMs, studentPresentMs, mediaConnectedMs },
    countedUntilMs: context.clock.getNow().getTime(),
    isEndRequested: false,
    hasUnsavedChanges: true,
  };
}

async function openRoom(context, lesson) {
  const rooms = getRooms(context);
  if (rooms.has(lesson.id)) return rooms.get(lesson.id);
  await context.database.runTransaction((transaction) =>
    markLessonLive(context, lesson.id, transaction),
  );
  const room = await loadRoom(context, lesson);
  // The other participant may have opened the room in the meantime.
  if (!rooms.has(lesson.id)) rooms.set(lesson.id, room);
  return rooms.get(lesson.id);
}

/** Checks a handshake and returns `{ room, role }`. The first admission makes the lesson live. */
export async function admitParticipant(context, { token, clientId, isReconnection }) {
  const { userId, lessonId } = await verifyCallToken(context, token);
  const lesson = await findJoinableLesson(context, userId, lessonId);
  const room = await openRoom(context, lesson);
  const role = getLessonRole(lesson, userId);
  const current = room.participants[role];
  // A phone that was offline when another replaced it must not take the call back by itself.
  if (isReconnection && current && current.clientId !== clientId) {
    throw new ApiError(409, 'call_replaced', `another client has joined as the ${role}`);
  }
  return { room, role };
}

export function sendToPeer({ room, role }, eventName, payload) {
  room.participants[getOtherRole(role)]?.sendEvent(eventName, payload);
}

/** Replaces any earlier connection in the same role. */
export function addParticipant(context, { room, role }, participant) {
  countAttendance(context, room);
  const previous = room.participants[role];
  room.participants[role] = participant;
  previous?.sendEvent('replaced');
  previous?.disconnect();

  const peer = room.participants[getOtherRole(role)]?.status ?? null;
  participant.sendEvent('joined', { peer, view: room.view, isEndRequested: room.isEndRequested });
  sendToPeer({ room, role }, 'peerJoined', participant.status);
}

export function updateStatus(context, { room, role }, status) {
  countAttendance(context, room);
  room.participants[role].status = status;
  sendToPeer({ room, role }, 'peerStatus', status);
}

/** `hasLeft` is false when the connection dropped, in which case media may still be flowing. */
export function removeParticipant(context, { room, role }, { hasLeft }) {
  countAttendance(context, room);
  delete room.participants[role];
  sendToPeer({ room, role }, 'peerDisconnected', { hasLeft });
}

function recordPointedVerse({ view, pointedVerseKeys }, verseKey) {
  if (pointedVerseKeys.size === 0 && isOpeningVerseRecited(view.pointer.verseKey, verseKey)) {
    pointedVerseKeys.add(view.pointer.verseKey);
  }
  pointedVerseKeys.add(verseKey);
}

/** Keeps the teaching event `eventName` for anyone who joins later, and forwards it. */
export function updateView({ room, role }, eventName, payload) {
  if (eventName === 'pointer') recordPointedVerse(room, payload.verseKey);
  room.view = { ...room.view, [eventName]: payload };
  sendToPeer({ room, role }, 'view', { [eventName]: payload });
}

// A room is the in-memory state of one live lesson, from the first join until the lesson ends:
//   { lesson, participants, view, pointedVerseKeys, attendance, countedUntilMs,
//     isEndRequested, hasUnsavedChanges }
// `participants` maps a role to `{ clientId, status, sendEvent, disconnect }`.
import { addAttendance } from '@rehal/domain/liveLessons/attendance';

// Rooms per transaction, so that saving many rooms does not delay other writes.
const SAVE_BATCH_SIZE = 25;

const roomsByContext = new WeakMap();

/** Returns the map from lesson id to room. */
export function getRooms(context) {
  if (!roomsByContext.has(context)) roomsByContext.set(context, new Map());
  return roomsByContext.get(context);
}

export function broadcastEvent(room, eventName, payload) {
  for (const participant of Object.values(room.participants)) {
    participant.sendEvent(eventName, payload);
  }
}

/** Brings the attendance up to date. Call it before any change to a participant. */
export function countAttendance({ clock }, room) {
  const { tutor, student } = room.participants;
  const toMs = clock.getNow().getTime();
  room.attendance = addAttendance(room.lesson, room.attendance, {
    fromMs: room.countedUntilMs,
    toMs,
    tutor: tutor?.status,
    student: student?.status,
  });
  room.countedUntilMs = toMs;
  if (tutor || student) room.hasUnsavedChanges = true;
}

export async function writeRooms({ database }, rooms, transaction) {
  const { Lesson, LessonRoom } = database.models;
  const rows = rooms.map(({ lesson, view, pointedVerseKeys }) => ({
    lessonId: lesson.id,
    view,
    pointedVerseKeys: [...pointedVerseKeys],
  }));
  const updateOnDuplicate = ['view', 'pointedVerseKeys'];
  await LessonRoom.bulkCreate(rows, { updateOnDuplicate, transaction });
  for (const { lesson, attendance } of rooms) {
    const where = { id: lesson.id, state: 'live' };
    await Lesson.update(attendance, { where, validate: false, transaction });
  }
}

async function saveBatch(context, rooms) {
  // Cleared first, so that a change made during the write is saved by the next run.
  for (const room of rooms) room.hasUnsavedChanges = false;
  try {
    await context.database.runTransaction((transaction) => writeRooms(context, rooms, transaction));
  } catch (error) {
    for (const room of rooms) room.hasUnsavedChanges = true;
    throw error;
  }
}

export async function saveRooms(context) {
  const rooms = [...getRooms(context).values()];
  for (const room of rooms) countAttendance(context, room);
  const changedRooms = rooms.filter((room) => room.hasUnsavedChanges);
  while (changedRooms.length > 0) await saveBatch(context, changedRooms.splice(0, SAVE_BATCH_SIZE));
}

export function closeRoom(context, lessonId) {
  const room = getRooms(context).get(lessonId);
  if (!room) return;
  getRooms(context).delete(lessonId);
  broadcastEvent(room, 'ended');
  for (const participant of Object.values(room.participants)) participant.disconnect();
}

import { getEndOptions } from '@rehal/domain/liveLessons/attendance';
import { getLessonDeadlines } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { completeLesson } from '../marketplace/lessonCompletion.js';
import { findParticipantLesson, findStudentLesson } from '../marketplace/lessons.js';
import { settlePayments } from '../marketplace/paymentOperations.js';
import { assertLessonTutor } from './lessonAccess.js';
import { broadcastEvent, closeRoom, countAttendance, getRooms, writeRooms } from './rooms.js';

async function finishLesson(context, lessonId, attendance) {
  const room = getRooms(context).get(lessonId);
  const lesson = await context.database.runTransaction(async (transaction) => {
    if (room) {
      countAttendance(context, room);
      await writeRooms(context, [room], transaction);
    }
    return completeLesson(context, { lessonId, attendance }, transaction);
  });
  closeRoom(context, lessonId);
  await settlePayments(context, { lessonId });
  return lesson;
}

async function findTutorLesson(context, userId, lessonId) {
  const lesson = await findParticipantLesson(context, userId, lessonId);
  assertLessonTutor(lesson, userId);
  return lesson;
}

function calculateEndOptions(context, lesson) {
  if (lesson.state !== 'live') {
    throw new ApiError(409, 'lesson_not_live', `lesson ${lesson.id} is ${lesson.state}`);
  }
  const room = getRooms(context).get(lesson.id);
  if (room) countAttendance(context, room);
  return getEndOptions({ ...lesson.get(), ...room?.attendance }, context.clock.getNow());
}

export async function findEndOptions(context, userId, lessonId) {
  return calculateEndOptions(context, await findTutorLesson(context, userId, lessonId));
}

/** Returns a lesson that is already completed unchanged. */
export async function endLesson(context, userId, lessonId) {
  const lesson = await findTutorLesson(context, userId, lessonId);
  if (lesson.state === 'completed') return lesson;
  const { canEnd, halfwayAt } = calculateEndOptions(context, lesson);
  if (!canEnd) {
    const message = `ending before ${halfwayAt.toISOString()} needs the student's agreement`;
    throw new ApiError(409, 'agreement_required', message);
  }
  return finishLesson(context, lesson.id);
}

function setEndRequested(room, isEndRequested) {
  room.isEndRequested = isEndRequested;
  broadcastEvent(room, 'endRequest', { isEndRequested });
}

export async function requestEarlyEnd(context, userId, lessonId) {
  const lesson = await findTutorLesson(context, userId, lessonId);
  const room = getRooms(context).get(lesson.id);
  if (!room?.participants.student) {
    throw new ApiError(409, 'student_not_present', `lesson ${lessonId} has no student in its room`);
  }
  setEndRequested(room, true);
}

export async function answerEndRequest(context, userId, lessonId, { isAgreed }) {
  const lesson = await findStudentLesson(context, userId, lessonId);
  if (lesson.state === 'completed') return lesson;
  const room = getRooms(context).get(lesson.id);
  if (!room?.isEndRequested) {
    throw new ApiError(409, 'end_not_requested', `lesson ${lessonId} has no open end request`);
  }
  if (isAgreed) return finishLesson(context, lesson.id, { hasStudentAgreedToEnd: true });
  setEndRequested(room, false);
  return lesson;
}

/** Closes the room of each lesson that is overdue, no longer live, or has a suspended tutor. */
export async function closeFinishedRooms(context) {
  const rooms = getRooms(context);
  const closedLessons = await context.database.models.Lesson.findAll({
    attributes: ['id'],
    include: { association: 'tutorProfile', attributes: [] },
    where: {
      id: [...rooms.keys()],
      [Op.or]: [{ state: { [Op.ne]: 'live' } }, { '$tutorProfile.is_suspended$': true }],
    },
  });
  for (const { id } of closedLessons) closeRoom(context, id);

  const now = context.clock.getNow();
  for (const { lesson } of rooms.values()) {
    if (now >= getLessonDeadlines(lesson).joinClosesAt) await finishLesson(context, lesson.id);
  }
}

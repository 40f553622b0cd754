import { Op } from 'sequelize';
import { createNotFoundError } from '../../errors.js';
import { findPage, findRecord } from '../../queries.js';
import {
  assertDifferentUsers,
  hasPairHistory,
  isContactClosed,
  matchParticipant,
} from './contacts.js';
import { findVisibleTutor } from './tutors.js';

const THREAD_DETAILS = [
  'tutor',
  'student',
  'lastMessage',
  { association: 'tutorProfile', attributes: ['userId', 'photoKey'] },
];

/** Returns the two sides of `thread` from the point of view of `userId`. */
export function getThreadSides(thread, userId) {
  const tutor = { role: 'tutor', user: thread.tutor, unreadAttribute: 'tutorUnreadCount' };
  const student = { role: 'student', user: thread.student, unreadAttribute: 'studentUnreadCount' };
  return thread.tutorId === userId
    ? { own: tutor, other: student }
    : { own: student, other: tutor };
}

export function findParticipantThread({ database }, userId, threadId, transaction) {
  const options = { where: matchParticipant(userId), include: THREAD_DETAILS, transaction };
  return findRecord(database.models.Thread, threadId, options);
}

export async function describeThread(context, thread) {
  return { thread, isClosed: await isContactClosed(context, thread) };
}

export async function countUnreadMessages({ database }, userId) {
  const { Thread } = database.models;
  const tutorCount = await Thread.sum('tutorUnreadCount', { where: { tutorId: userId } });
  const studentCount = await Thread.sum('studentUnreadCount', { where: { studentId: userId } });
  return (tutorCount ?? 0) + (studentCount ?? 0);
}

export async function listThreadPage(context, userId, cursor) {
  const { rows, nextCursor } = await findPage(context.database.models.Thread, {
    where: { ...matchParticipant(userId), lastMessageId: { [Op.not]: null } },
    include: THREAD_DETAILS,
    order: [['lastMessageId', 'DESC']],
    cursor,
  });
  return {
    threads: await Promise.all(rows.map((thread) => describeThread(context, thread))),
    unreadCount: await countUnreadMessages(context, userId),
    nextCursor,
  };
}

/** Anyone can write to a listed tutor. A tutor can write first only to someone the tutor knows. */
async function resolveParticipantIds(context, user, { tutorId, studentId }) {
  assertDifferentUsers(user.id, studentId ?? tutorId);
  const participantIds = studentId
    ? { tutorId: user.id, studentId }
    : { tutorId, studentId: user.id };
  await findVisibleTutor(context, user, participantIds.tutorId);
  if (studentId && !(await hasPairHistory(context, [user.id, studentId]))) {
    throw createNotFoundError('student');
  }
  return participantIds;
}

export async function openThread(context, user, input) {
  const { models, runTransaction } = context.database;
  const where = await resolveParticipantIds(context, user, input);
  const { id } = await runTransaction(
    async (transaction) =>
      (await models.Thread.findOne({ where, transaction })) ??
      models.Thread.create(where, { transaction }),
  );
  return describeThread(context, await findParticipantThread(context, user.id, id));
}

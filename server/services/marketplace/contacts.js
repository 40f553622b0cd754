import { UNPAID_STATES } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';

/** Matches the lessons or threads in which `userId` has either role. */
export function matchParticipant(userId) {
  return { [Op.or]: [{ tutorId: userId }, { studentId: userId }] };
}

/** Matches the lessons or threads of two users, whichever of them is the tutor. */
export function matchPair(userIds) {
  return { tutorId: userIds, studentId: userIds };
}

/** Returns the ids of the users whom `userId` has blocked or is blocked by. */
export async function listBlockedUserIds({ database }, userId, transaction) {
  const where = { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] };
  const blocks = await database.models.Block.findAll({ where, raw: true, transaction });
  return blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId));
}

export async function isPairBlocked(context, [userId, otherUserId], transaction) {
  return (await listBlockedUserIds(context, userId, transaction)).includes(otherUserId);
}

/** True after a block in either direction, the tutor's suspension or either account's deletion. */
export async function isContactClosed(context, { tutorId, studentId }, transaction) {
  const { TutorProfile, User } = context.database.models;
  const userIds = [tutorId, studentId];
  return (
    (await isPairBlocked(context, userIds, transaction)) ||
    (await TutorProfile.count({ where: { userId: tutorId, isSuspended: true }, transaction })) >
      0 ||
    (await User.count({ where: { id: userIds, deletedAt: { [Op.not]: null } }, transaction })) > 0
  );
}

export function createBlockedError(userIds) {
  return new ApiError(403, 'blocked', `contact between users ${userIds.join(' and ')} is closed`);
}

export async function assertPairNotBlocked(context, userIds, transaction) {
  if (await isPairBlocked(context, userIds, transaction)) throw createBlockedError(userIds);
}

export async function assertContactOpen(context, { tutorId, studentId }, transaction) {
  if (await isContactClosed(context, { tutorId, studentId }, transaction)) {
    throw createBlockedError([tutorId, studentId]);
  }
}

export function assertDifferentUsers(userId, otherUserId) {
  if (userId === otherUserId) {
    throw new ApiError(403, 'own_profile', `the other user must not be the caller, ${userId}`);
  }
}

/** True when the two users share a thread or a lesson that was confirmed. */
export async function hasPairHistory({ database }, userIds) {
  const { Lesson, Thread } = database.models;
  const where = matchPair(userIds);
  if ((await Thread.count({ where })) > 0) return true;
  return (await Lesson.count({ where: { ...where, state: { [Op.notIn]: UNPAID_STATES } } })) > 0;
}

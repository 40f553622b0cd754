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

export async function assertPairNotBlocked(context, userIds, transaction) {
  if (await isPairBlocked(context, userIds, transaction)) {
    throw new ApiError(403, 'blocked', `a block exists between users ${userIds.join(' and ')}`);
  }
}

/** True when the two users share a thread or a lesson that was confirmed. */
export async function hasPairHistory({ database }, userIds) {
  const { Lesson, Thread } = database.models;
  const where = matchPair(userIds);
  if ((await Thread.count({ where })) > 0) return true;
  return (await Lesson.count({ where: { ...where, state: { [Op.notIn]: UNPAID_STATES } } })) > 0;
}

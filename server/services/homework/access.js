import { ApiError, createNotFoundError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { matchParticipant } from '../marketplace/contacts.js';
import { findVisibleLearner } from '../marketplace/learnerAccess.js';

/** 404 unless `userId` is the lesson's student, or its tutor who may still see the learner. */
export async function findAccessibleAssignment(context, userId, assignmentId, transaction) {
  const { Assignment } = context.database.models;
  const assignment = await findRecord(Assignment.scope('withDetails'), assignmentId, {
    transaction,
  });
  const { studentId, tutorId, learnerId } = assignment.lesson;
  if (userId === tutorId) await findVisibleLearner(context, userId, learnerId, transaction);
  else if (userId !== studentId) throw createNotFoundError(Assignment.name);
  return assignment;
}

/** Returns `{ recording, assignment }`, under the rule of `findAccessibleAssignment`. */
export async function findAccessibleRecording(context, userId, recordingId, transaction) {
  const options = { where: matchParticipant(userId), transaction };
  const recording = await findRecord(context.database.models.Recording, recordingId, options);
  const { assignmentId } = recording;
  const assignment = await findAccessibleAssignment(context, userId, assignmentId, transaction);
  return { recording, assignment };
}

export async function findStudentAssignment(context, userId, assignmentId, transaction) {
  const assignment = await findAccessibleAssignment(context, userId, assignmentId, transaction);
  if (assignment.lesson.studentId !== userId) {
    throw new ApiError(
      403,
      'student_only',
      `user must be the student of assignment ${assignmentId}`,
    );
  }
  return assignment;
}

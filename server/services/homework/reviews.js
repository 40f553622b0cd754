import { ApiError } from '../../errors.js';
import { storeFile } from '../../fileStorage.js';
import { assertLessonTutor } from '../liveLessons/lessonAccess.js';
import { canTutorSeeLearner } from '../marketplace/learnerAccess.js';
import { findAccessibleRecording } from './access.js';
import { listAssignments } from './assignments.js';
import { queueRecordingNotice } from './recordingNotices.js';
import { getRecording } from './recordings.js';

const NOTICE_KINDS = { accepted: 'recordingAccepted', repeat: 'recordingRepeat' };

/** The assignments whose latest recording awaits the tutor, oldest recording first. */
export async function listHomeworkToReview(context, tutorId) {
  const recordings = await context.database.models.Recording.findAll({
    attributes: ['assignmentId'],
    where: { tutorId, verdict: null },
  });
  const where = { id: recordings.map(({ assignmentId }) => assignmentId) };
  const assignments = await listAssignments(context, tutorId, { where });
  const learnerIds = new Set(assignments.map(({ learnerId }) => learnerId));
  for (const learnerId of learnerIds) {
    if (!(await canTutorSeeLearner(context, tutorId, learnerId))) learnerIds.delete(learnerId);
  }
  return assignments
    .filter(({ learnerId }) => learnerIds.has(learnerId))
    .sort((first, second) => first.recordings[0].submittedAt - second.recordings[0].submittedAt);
}

async function saveReview(context, { tutorId, recordingId, ...review }, transaction) {
  const { recording, assignment } = await findAccessibleRecording(
    context,
    tutorId,
    recordingId,
    transaction,
  );
  const { lesson } = assignment;
  assertLessonTutor(lesson, tutorId);
  if (recording.verdict) {
    throw new ApiError(409, 'recording_reviewed', `recording ${recordingId} has a verdict`);
  }
  const reviewedAt = context.clock.getNow();
  const completedAt = review.verdict === 'accepted' ? reviewedAt : null;
  await recording.update({ ...review, reviewedAt }, { transaction });
  await assignment.update({ completedAt, tutorNotifiedAt: null }, { transaction });
  const kind = NOTICE_KINDS[review.verdict];
  await queueRecordingNotice(
    context,
    { kind, recipient: lesson.student, lesson, recordingId },
    transaction,
  );
}

/** `upload` is the voice reply, if there is one. */
export async function reviewRecording(context, tutorId, recordingId, { upload, ...input }) {
  const review = {
    tutorId,
    recordingId,
    verdict: input.verdict,
    replyText: input.replyText || null,
  };
  if (upload) {
    await storeFile(context, { ...upload, ownerId: tutorId }, (fileKey, transaction) => {
      const replyFile = { fileKey, mimeType: upload.mimeType, durationMs: input.replyDurationMs };
      return saveReview(context, { ...review, replyFile }, transaction);
    });
  } else {
    await context.database.runTransaction((transaction) =>
      saveReview(context, review, transaction),
    );
  }
  return getRecording(context, tutorId, recordingId);
}

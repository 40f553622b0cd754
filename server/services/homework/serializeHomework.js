import path from 'node:path';

/** The path ends in the file's extension, from which iOS determines the format. */
function serializeAudio(basePath, file) {
  return file && { path: basePath + path.extname(file.fileKey), durationMs: file.durationMs };
}

export function serializeRecording(recording) {
  const { id, submittedAt, verdict, replyText, reviewedAt } = recording;
  return {
    id,
    audio: serializeAudio(`/api/recordings/${id}/audio`, recording.file),
    submittedAt,
    verdict,
    replyText,
    replyAudio: serializeAudio(`/api/recordings/${id}/reply`, recording.replyFile),
    reviewedAt,
  };
}

/** `assignment` is loaded with the scope "withDetails". */
export function serializeAssignment(assignment, viewerId) {
  const { id, kind, range, focusRuleId, unitId, dueDate, completedAt, lesson } = assignment;
  return {
    id,
    kind,
    range,
    focusRuleId,
    unitId,
    dueDate,
    completedAt,
    role: viewerId === lesson.tutorId ? 'tutor' : 'student',
    learnerId: lesson.learnerId,
    learnerName: lesson.learner.label ?? lesson.student.displayName,
    tutorName: lesson.tutor.displayName,
    recordings: assignment.recordings.map(serializeRecording),
  };
}

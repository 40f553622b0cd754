import { calculateRefundableAmount } from '@rehal/domain/marketplace/payments';

export function serializeProblemReport(report) {
  return {
    id: report.id,
    reason: report.reason,
    details: report.details,
    status: report.status,
    lessonId: report.lessonId,
    threadId: report.threadId,
    resolutionNote: report.resolutionNote,
    refundedMinor: report.refundedMinor,
    createdAt: report.createdAt,
    resolvedAt: report.resolvedAt,
  };
}

function serializeParty({ id, displayName, isTutor }) {
  return { id, displayName, isTutor };
}

/** Money and attendance only: an administrator reads neither the notes nor the learner's name. */
function serializeReportedLesson(lesson) {
  return {
    id: lesson.id,
    tutorId: lesson.tutorId,
    studentId: lesson.studentId,
    state: lesson.state,
    outcome: lesson.outcome,
    startAt: lesson.startAt,
    durationMin: lesson.durationMin,
    priceMinor: lesson.priceMinor,
    refundedMinor: lesson.refundedMinor,
    refundableMinor: calculateRefundableAmount(lesson),
    currency: lesson.currency,
    tutorFirstJoinedAt: lesson.tutorFirstJoinedAt,
    tutorPresentMs: lesson.tutorPresentMs,
    studentPresentMs: lesson.studentPresentMs,
    mediaConnectedMs: lesson.mediaConnectedMs,
  };
}

export function serializeAdminReport(report) {
  return {
    ...serializeProblemReport(report),
    reporter: serializeParty(report.reporter),
    reportedUser: serializeParty(report.reportedUser),
    lesson: report.lesson && serializeReportedLesson(report.lesson),
  };
}

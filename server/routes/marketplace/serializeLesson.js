import { getLessonDeadlines, getLessonRole } from '@rehal/domain/marketplace/lessons';
import { addMinutes } from '@rehal/domain/time';
import { getPhotoUrl } from './serializeTutor.js';

export function serializeLearner({ id, userId, label, isChild }) {
  return { id, label, isChild, isAccountHolder: id === userId };
}

/** Another user's view of an account: it has no email address. */
export function serializePerson({ id, displayName, tz }) {
  return { id, displayName, tz };
}

function serializeReceipt({ booking, priceMinor, currency, refundedMinor, refundedAt }) {
  if (!booking.paidAt) return null;
  return {
    reference: booking.paymentId,
    paidAt: booking.paidAt,
    amountMinor: priceMinor,
    currency,
    refundedMinor,
    refundedAt,
  };
}

function serializeRoleFields(lesson, role) {
  if (role === 'tutor') return { privateNote: lesson.privateNote, feeMinor: lesson.feeMinor };
  return {
    paymentId: lesson.booking.paymentId,
    checkoutUrl: lesson.booking.checkoutUrl,
    expiresAt: lesson.booking.expiresAt,
    bookingAmountMinor: lesson.booking.amountMinor,
    bookingLessonCount: lesson.booking.lessonCount,
    receipt: serializeReceipt(lesson),
  };
}

/** `lesson` has its details loaded, and `viewerId` is the id of its tutor or its student. */
export function serializeLesson(lesson, viewerId) {
  const { tutor, tutorProfile, student, learner } = lesson;
  const role = getLessonRole(lesson, viewerId);
  return {
    id: lesson.id,
    bookingId: lesson.bookingId,
    role,
    state: lesson.state,
    outcome: lesson.outcome,
    startAt: lesson.startAt,
    endAt: addMinutes(lesson.startAt, lesson.durationMin),
    durationMin: lesson.durationMin,
    ...getLessonDeadlines(lesson),
    tutorId: tutor.id,
    tutor: {
      ...serializePerson(tutor),
      tz: tutorProfile?.tz ?? tutor.tz,
      photoUrl: getPhotoUrl(tutorProfile),
      isVerified: tutorProfile?.isVerified ?? false,
    },
    studentId: student.id,
    student: serializePerson(student),
    learnerId: learner.id,
    learner: serializeLearner(learner),
    learnerLabel: learner.label,
    learnerName: learner.label ?? student.displayName,
    roomName: lesson.roomName,
    speciality: lesson.speciality,
    goalNote: lesson.goalNote,
    tutorNote: lesson.tutorNote,
    isTrial: lesson.isTrial,
    priceMinor: lesson.priceMinor,
    refundedMinor: lesson.refundedMinor,
    currency: lesson.currency,
    rating: lesson.rating,
    ratingComment: lesson.ratingComment,
    createdAt: lesson.createdAt,
    cancelledAt: lesson.cancelledAt,
    completedAt: lesson.completedAt,
    ...serializeRoleFields(lesson, role),
  };
}

export function serializeLessons(lessons, viewerId) {
  return lessons.map((lesson) => serializeLesson(lesson, viewerId));
}

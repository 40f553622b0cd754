import { canCancelLesson, getLessonRole } from '@rehal/domain/marketplace/lessons';
import { calculateRefundAmount } from '@rehal/domain/marketplace/payments';
import { ApiError } from '../../errors.js';
import { expireBooking } from './bookingStates.js';
import { matchParticipant } from './contacts.js';
import { recordEarning, requestRefund } from './ledger.js';
import { notifyParticipants } from './lessonNotices.js';
import { findParticipantLesson, listDetailedLessons } from './lessons.js';
import { settlePayments } from './paymentOperations.js';
import { updateSlotIndex } from './slotIndex.js';

function planCancellation({ clock }, userId, lesson) {
  const role = getLessonRole(lesson, userId);
  const now = clock.getNow();
  return {
    lesson,
    role,
    isAllowed: canCancelLesson(lesson, role, now),
    refundMinor: calculateRefundAmount(lesson, role, now),
  };
}

async function applyCancellation(context, { lesson, role, refundMinor }, transaction) {
  if (lesson.state === 'pending_payment') {
    await expireBooking(context, lesson.bookingId, transaction);
    return;
  }
  const changes = { state: `cancelled_${role}`, cancelledAt: context.clock.getNow() };
  await lesson.update(changes, { transaction });
  await updateSlotIndex(context, lesson, transaction);

  const isPriceKept = refundMinor < lesson.priceMinor;
  if (isPriceKept) await recordEarning(context, lesson, transaction);
  else await requestRefund(context, lesson, transaction);
  const kind = isPriceKept ? 'lessonCancelledLate' : 'lessonCancelled';
  await notifyParticipants(context, lesson, { kind }, transaction);
}

/** A lesson can be paid for, or pass its deadline, after the client has shown its terms. */
function assertTermsUnchanged({ lesson, refundMinor }, expectedTerms) {
  const { expectedState = lesson.state, expectedRefundMinor = refundMinor } = expectedTerms;
  if (expectedState !== lesson.state || expectedRefundMinor !== refundMinor) {
    const message = `lesson ${lesson.id} has state ${lesson.state} and a refund of ${refundMinor}`;
    throw new ApiError(409, 'cancellation_terms_changed', message);
  }
}

export async function cancelLesson(context, userId, lessonId, expectedTerms) {
  await context.database.runTransaction(async (transaction) => {
    const lesson = await findParticipantLesson(context, userId, lessonId, transaction);
    const cancellation = planCancellation(context, userId, lesson);
    if (!cancellation.isAllowed) {
      const message = `lesson ${lessonId} has started or ended; its state is ${lesson.state}`;
      throw new ApiError(409, 'lesson_not_cancellable', message);
    }
    assertTermsUnchanged(cancellation, expectedTerms);
    await applyCancellation(context, cancellation, transaction);
  });
  await settlePayments(context, { lessonId });
  return findParticipantLesson(context, userId, lessonId);
}

/**
 * Returns `[{ lesson, role, refundMinor }]`: what `cancelFutureLessons` would do. `where` selects
 * some of the user's lessons, and defaults to all of them in both roles.
 */
export async function previewFutureCancellations(context, { userId, where }, transaction) {
  const condition = {
    ...(where ?? matchParticipant(userId)),
    state: ['pending_payment', 'booked'],
  };
  const lessons = await listDetailedLessons(context, condition, transaction);
  return lessons
    .map((lesson) => planCancellation(context, userId, lesson))
    .filter(({ lesson, isAllowed }) => isAllowed || lesson.state === 'pending_payment');
}

/** Cancels as `userId` under the refund rules, and returns the lessons. A job sends the refunds. */
export async function cancelFutureLessons(context, selection, transaction) {
  const cancellations = await previewFutureCancellations(context, selection, transaction);
  for (const cancellation of cancellations) {
    await applyCancellation(context, cancellation, transaction);
  }
  return cancellations.map(({ lesson }) => lesson);
}

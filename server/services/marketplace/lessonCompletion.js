import { CONFIRMED_STATES, getLessonDeadlines } from '@rehal/domain/marketplace/lessons';
import { determineOutcome } from '@rehal/domain/marketplace/outcomes';
import { Op } from 'sequelize';
import { recordEarning, requestRefund } from './ledger.js';
import { notifyParticipants } from './lessonNotices.js';
import { listDetailedLessons } from './lessons.js';

/** Changes a booked lesson only. */
export async function markLessonLive({ database }, lessonId, transaction) {
  const where = { id: lessonId, state: 'booked' };
  await database.models.Lesson.update({ state: 'live' }, { where, transaction });
}

/** The student pays for this lesson, and has a limited time to dispute it. */
function announceStudentAbsence(context, lesson, transaction) {
  const values = { reportableUntil: getLessonDeadlines(lesson).reportableUntil };
  return notifyParticipants(context, lesson, { kind: 'studentAbsent', values }, transaction);
}

/**
 * Completes a booked or live lesson, settles its money by outcome, and returns it with its details.
 * A lesson in another state is returned unchanged. `attendance` overrides any of the stored columns
 * that `determineOutcome` reads. The `settlePayments` job sends a refund.
 */
export async function completeLesson(context, { lessonId, attendance = {} }, transaction) {
  const [lesson] = await listDetailedLessons(context, { id: lessonId }, transaction);
  if (!CONFIRMED_STATES.includes(lesson.state)) return lesson;

  const outcome = determineOutcome({ ...lesson.get(), ...attendance });
  const completedAt = context.clock.getNow();
  await lesson.update({ ...attendance, state: 'completed', outcome, completedAt }, { transaction });
  if (outcome === 'missed') await requestRefund(context, lesson, transaction);
  else await recordEarning(context, lesson, transaction);
  if (outcome === 'student_absent') await announceStudentAbsence(context, lesson, transaction);
  if (outcome === 'attended') await lesson.tutorProfile?.increment('lessonCount', { transaction });
  return lesson;
}

export async function completeOverdueLessons(context) {
  const { database, clock } = context;
  const now = clock.getNow();
  const startedLessons = await database.models.Lesson.findAll({
    attributes: ['id', 'startAt', 'durationMin'],
    where: { state: CONFIRMED_STATES, startAt: { [Op.lt]: now } },
  });
  for (const lesson of startedLessons) {
    if (now < getLessonDeadlines(lesson).joinClosesAt) continue;
    await database.runTransaction((transaction) =>
      completeLesson(context, { lessonId: lesson.id }, transaction),
    );
  }
}

import { addMinutes, MINUTES_PER_DAY } from '@rehal/domain/time';
import { compareWordKeys } from '@rehal/domain/verseKeys';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { listLessonHomework, saveLessonHomework } from '../homework/assignments.js';
import { canTutorSeeLearner } from '../marketplace/learnerAccess.js';
import { getLessonTextValues } from '../marketplace/lessonNotices.js';
import { listDetailedLessons } from '../marketplace/lessons.js';
import { queueNotices } from '../notices/outbox.js';
import { assertLessonTutor, findAccessibleLesson } from './lessonAccess.js';
import { listRecitations } from './recitations.js';

// An older report can still be written, but the tutor is no longer reminded of it.
const REMINDER_PERIOD_MINUTES = 30 * MINUTES_PER_DAY;
const MAX_REMINDER_COUNT = 20;

export async function getLessonReport(context, userId, lessonId) {
  const lesson = await findAccessibleLesson(context, userId, lessonId);
  const [recitation] = await listRecitations(context, { where: { id: lesson.id } });
  const { range, grade, submittedAt } = recitation;
  const corrections = await lesson.getCorrections();
  return {
    range,
    grade,
    submittedAt,
    corrections: corrections.sort((first, second) =>
      compareWordKeys(first.wordKey, second.wordKey),
    ),
    homework: await listLessonHomework(context, userId, lesson.id),
    tutorNote: lesson.tutorNote,
    ...(lesson.tutorId === userId && { privateNote: lesson.privateNote }),
  };
}

function notifyStudent(context, lesson, transaction) {
  const notice = {
    recipient: lesson.student,
    namespace: 'reports',
    kind: 'reportSent',
    values: getLessonTextValues(lesson, lesson.student),
    data: { lessonId: lesson.id },
  };
  return queueNotices(context, [notice], transaction);
}

/** Creates or edits the report. The student is notified the first time only. */
export async function saveLessonReport(context, userId, lessonId, input) {
  const { models, runTransaction } = context.database;
  const { range, grade, homework } = input;
  await runTransaction(async (transaction) => {
    const lesson = await findAccessibleLesson(context, userId, lessonId, transaction);
    assertLessonTutor(lesson, userId);
    if (lesson.outcome !== 'attended') {
      const message = `outcome must be attended; lesson ${lessonId} has ${lesson.outcome}`;
      throw new ApiError(409, 'lesson_not_attended', message);
    }
    const notes = { tutorNote: input.tutorNote || null, privateNote: input.privateNote || null };
    await lesson.update(notes, { transaction });

    const previous = await models.LessonReport.findByPk(lesson.id, { transaction });
    const submittedAt = previous?.submittedAt ?? context.clock.getNow();
    const report = { lessonId: lesson.id, range, grade, submittedAt };
    await models.LessonReport.upsert(report, { transaction });
    if (homework) await saveLessonHomework(context, lesson.id, homework, transaction);
    if (!previous) await notifyStudent(context, lesson, transaction);
  });
  return getLessonReport(context, userId, lessonId);
}

/** The tutor's recent attended lessons that have no report, latest first. */
export async function listUnreportedLessons(context, tutorId) {
  const candidates = await context.database.models.Lesson.findAll({
    attributes: ['id', 'learnerId'],
    where: {
      tutorId,
      state: 'completed',
      outcome: 'attended',
      startAt: { [Op.gte]: addMinutes(context.clock.getNow(), -REMINDER_PERIOD_MINUTES) },
      '$report.lesson_id$': null,
    },
    include: { association: 'report', attributes: [] },
    order: [['startAt', 'DESC']],
    limit: MAX_REMINDER_COUNT,
  });
  const lessonIds = [];
  for (const { id, learnerId } of candidates) {
    if (await canTutorSeeLearner(context, tutorId, learnerId)) lessonIds.push(id);
  }
  return (await listDetailedLessons(context, { id: lessonIds })).reverse();
}

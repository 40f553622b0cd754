import { suggestRecitedRange } from '@rehal/domain/liveLessons/recitedRange';
import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';

function getRecitedRange({ report, room }, corrections) {
  if (report) return report.range;
  const correctedVerseKeys = corrections.map(({ wordKey }) => getVerseKeyOfWord(wordKey));
  return suggestRecitedRange([...(room?.pointedVerseKeys ?? []), ...correctedVerseKeys]);
}

/** Raw rows, because a year of lessons has thousands of corrections. */
async function mapCorrectionsByLessonId({ database }, lessonIds) {
  const corrections = await database.models.Correction.findAll({
    attributes: ['lessonId', 'wordKey', 'category'],
    where: { lessonId: lessonIds },
    raw: true,
  });
  const correctionsByLessonId = new Map(lessonIds.map((lessonId) => [lessonId, []]));
  for (const row of corrections) correctionsByLessonId.get(row.lessonId).push(row);
  return correctionsByLessonId;
}

/**
 * Returns what was recited in each lesson that matches `where`, latest first. Until the report is
 * sent, `range` comes from the verses that the tutor pointed at or corrected.
 */
export async function listRecitations(context, { where, limit }) {
  const lessons = await context.database.models.Lesson.findAll({
    attributes: ['id', 'tutorId', 'startAt'],
    where,
    include: ['report', 'room'],
    order: [['startAt', 'DESC']],
    limit,
  });
  const lessonIds = lessons.map(({ id }) => id);
  const correctionsByLessonId = await mapCorrectionsByLessonId(context, lessonIds);
  return lessons.map((lesson) => ({
    lessonId: lesson.id,
    tutorId: lesson.tutorId,
    startAt: lesson.startAt,
    range: getRecitedRange(lesson, correctionsByLessonId.get(lesson.id)),
    grade: lesson.report?.grade ?? null,
    submittedAt: lesson.report?.submittedAt ?? null,
    corrections: correctionsByLessonId.get(lesson.id),
  }));
}

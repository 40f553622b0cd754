import { suggestRecitedRange } from '@rehal/domain/liveLessons/recitedRange';
import { compareWordKeys, getVerseKeyOfWord } from '@rehal/domain/verseKeys';

function getRecitedRange({ report, room, corrections }) {
  if (report) return report.range;
  const correctedVerseKeys = corrections.map(({ wordKey }) => getVerseKeyOfWord(wordKey));
  return suggestRecitedRange([...(room?.pointedVerseKeys ?? []), ...correctedVerseKeys]);
}

/**
 * Returns what was recited in each lesson that matches `where`, latest first. Until the report is
 * sent, `range` comes from the verses that the tutor pointed at or corrected.
 */
export async function listRecitations({ database }, { where, limit }) {
  const lessons = await database.models.Lesson.findAll({
    attributes: ['id', 'tutorId', 'startAt'],
    where,
    include: ['report', 'room', { association: 'corrections', separate: true }],
    order: [['startAt', 'DESC']],
    limit,
  });
  return lessons.map((lesson) => ({
    lessonId: lesson.id,
    tutorId: lesson.tutorId,
    startAt: lesson.startAt,
    range: getRecitedRange(lesson),
    grade: lesson.report?.grade ?? null,
    submittedAt: lesson.report?.submittedAt ?? null,
    corrections: lesson.corrections.toSorted((first, second) =>
      compareWordKeys(first.wordKey, second.wordKey),
    ),
  }));
}

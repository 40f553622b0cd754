import { randomUUID } from 'node:crypto';
import { getDefaultSeverity } from '@rehal/domain/corrections';
import { LETTER_IDS } from '@rehal/domain/tajweed/alphabet';
import { TAJWEED_RULES } from '@rehal/domain/tajweed/rules';
import { addMinutes } from '@rehal/domain/time';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { Op } from 'sequelize';

const ADULT_REPORT = { surah: 87, grade: 'good' };

// Newest first. Each word key maps to a Tajweed rule, a letter or a category.
const MARYAM_REPORTS = [
  {
    surah: 113,
    grade: 'good',
    words: { '113:1:4': 'qalqalah', '113:2:4': 'qaf', '113:4:3': 'ghunnah', '113:5:3': 'praise' },
  },
  {
    surah: 114,
    grade: 'excellent',
    words: {
      '114:1:4': 'ghunnah',
      '114:4:4': 'ghunnah',
      '114:5:4': 'sad',
      '114:6:1': 'hesitation',
    },
  },
  {
    surah: 114,
    grade: 'good',
    words: {
      '114:2:2': 'ghunnah',
      '114:4:1': 'ikhfa',
      '114:4:3': 'sin',
      '114:5:2': 'harakah',
      '114:5:1': 'memorization',
    },
  },
  {
    surah: 112,
    grade: 'good',
    words: { '112:1:4': 'qalqalah', '112:2:2': 'sad', '112:3:2': 'qalqalah', '112:3:4': 'waqf' },
  },
  {
    surah: 112,
    grade: 'pass',
    words: { '112:1:1': 'qaf', '112:3:4': 'madd_tabii', '112:4:4': 'kaf', '112:4:5': 'hha' },
  },
  {
    surah: 1,
    grade: 'pass',
    words: {
      '1:1:3': 'hha',
      '1:2:1': 'hha',
      '1:2:4': 'ayn',
      '1:4:1': 'madd_tabii',
      '1:5:1': 'harakah',
      '1:6:2': 'sad',
      '1:6:3': 'qaf',
      '1:7:6': 'dad',
      '1:7:9': 'madd_lazim',
    },
  },
];

const NOTES_BY_WORD_KEY = { '113:2:4': 'Further back than kaf.' };

function describeMistake(code) {
  if (code in TAJWEED_RULES) return { category: TAJWEED_RULES[code].category, ruleId: code };
  return LETTER_IDS.includes(code) ? { category: 'makhraj', letterId: code } : { category: code };
}

/** The corrections of a lesson were resolved in `nextLesson`, when there is one. */
function buildCorrections({ id: lessonId, learnerId, tutorId, startAt }, { words }, nextLesson) {
  return Object.entries(words).map(([wordKey, code], index) => ({
    id: randomUUID(),
    lessonId,
    learnerId,
    tutorId,
    wordKey,
    ...describeMistake(code),
    severity: getDefaultSeverity(describeMistake(code)),
    note: NOTES_BY_WORD_KEY[wordKey],
    createdAt: addMinutes(startAt, index + 1),
    resolvedAt: nextLesson?.startAt,
  }));
}

function buildReport({ id, completedAt }, { surah, grade } = ADULT_REPORT) {
  return { lessonId: id, range: getSurahRange(surah), grade, submittedAt: completedAt };
}

/** Every lesson that has a note gets a report. The others remain as reports to finish. */
export async function seedLessonReports({ database }) {
  const { Correction, Lesson, LessonReport } = database.models;
  const lessons = await Lesson.findAll({
    where: { tutorNote: { [Op.ne]: null } },
    include: 'learner',
    order: [['startAt', 'DESC']],
  });
  const maryamLessons = lessons.filter(({ learner }) => learner.label === 'Maryam');
  const reports = lessons.map((lesson) =>
    buildReport(lesson, MARYAM_REPORTS[maryamLessons.indexOf(lesson)]),
  );
  const corrections = maryamLessons.flatMap((lesson, index) =>
    buildCorrections(lesson, MARYAM_REPORTS[index], maryamLessons[index - 1]),
  );
  await database.runTransaction(async (transaction) => {
    await LessonReport.bulkCreate(reports, { transaction });
    await Correction.bulkCreate(corrections, { transaction });
  });
}

import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { addMinutes, DAY_MS, MINUTES_PER_HOUR } from '@rehal/domain/time';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { storeFile } from '../../server/fileStorage.js';
import { saveLessonHomework } from '../../server/services/homework/assignments.js';
import { createToneFile, createToneTimings } from '../audio/testTones.js';

const DUE_AFTER_MS = 3 * DAY_MS;
const RECORDED_SURAH = 114;

/** The audio is a sequence of test tones, one per word. */
function seedRecording(context, { studentId, tutorId, startAt }, assignmentId) {
  const timings = createToneTimings(RECORDED_SURAH);
  const [, , , durationMs] = timings.at(-1);
  const upload = { ownerId: studentId, buffer: createToneFile(timings), extension: 'wav' };
  return storeFile(context, upload, (fileKey, transaction) => {
    const file = { fileKey, mimeType: 'audio/wav', durationMs };
    const submittedAt = addMinutes(startAt, MINUTES_PER_HOUR);
    const values = { id: randomUUID(), assignmentId, studentId, tutorId, file, submittedAt };
    return context.database.models.Recording.create(values, { transaction });
  });
}

/** Maryam's latest report gets homework, of which one recording awaits the tutor. */
export async function seedHomework(context) {
  const { database, clock } = context;
  const lesson = await database.models.Lesson.findOne({
    include: [
      { association: 'learner', where: { label: 'Maryam' } },
      { association: 'report', required: true },
    ],
    order: [['startAt', 'DESC']],
  });
  const dueDate = getLocalDate(clock.getNow().getTime() + DUE_AFTER_MS, 'UTC');
  const homework = [
    { kind: 'record', range: getSurahRange(113), focusRuleId: 'qalqalah' },
    { kind: 'record', range: getSurahRange(RECORDED_SURAH), focusRuleId: 'ghunnah' },
  ].map((fields) => ({ id: randomUUID(), dueDate, ...fields }));
  await database.runTransaction((transaction) =>
    saveLessonHomework(context, lesson.id, homework, transaction),
  );
  await seedRecording(context, lesson, homework[1].id);
}

import { getRunRange, listRuns } from '../hifz/runs.js';
import { shiftDate } from '../prayer/calendar.js';
import { DAYS_PER_WEEK, MINUTE_MS } from '../time.js';
import { listVerseKeys, parseVerseKey } from '../verseKeys.js';
import { rankWeakPoints } from './weakPoints.js';

export const ASSIGNMENT_KINDS = ['record', 'listen', 'practise', 'memorize', 'unit'];
export const VERDICTS = ['accepted', 'repeat'];
export const MAX_ASSIGNMENT_COUNT = 8;
export const MAX_RECORDING_DURATION_MS = 10 * MINUTE_MS;
export const MAX_REPLY_DURATION_MS = 3 * MINUTE_MS;

/** Returns "open", "submitted", "repeat" or "completed". `recordings` are newest first. */
export function getAssignmentStatus({ completedAt, recordings = [] }) {
  if (completedAt) return 'completed';
  if (recordings.length === 0) return 'open';
  return recordings[0].verdict ? 'repeat' : 'submitted';
}

/** The tutor can no longer edit or remove an assignment that holds the student's work. */
export function isAssignmentLocked(assignment) {
  return getAssignmentStatus(assignment) !== 'open';
}

/**
 * The defaults for an assignment after a lesson with the recited `range`, which may be null, and
 * `corrections`. Dates are YYYY-MM-DD, and `lessonDates` are those of the upcoming lessons, in order.
 */
export function suggestAssignment(kind, { range, corrections, today, lessonDates }) {
  const weakPoints = rankWeakPoints(corrections);
  const dueDate =
    lessonDates.find((date) => date > today) ?? shiftDate(today, { days: DAYS_PER_WEEK });
  if (kind === 'unit') {
    const unitId = weakPoints[0]?.unitId ?? (range ? 'etiquette' : 'letters');
    return { kind, dueDate, unitId, range: null, focusRuleId: null };
  }
  const focusRuleId = weakPoints.find(({ ruleId }) => ruleId)?.ruleId ?? null;
  return { kind, dueDate, unitId: null, range, focusRuleId };
}

/** Divides `range` into the passages of a Hifz practice, none of which crosses a surah. */
export function listMemorizationRanges(range) {
  const verses = listVerseKeys(range).map(parseVerseKey);
  const surahs = [...new Set(verses.map(({ surah }) => surah))];
  return surahs
    .flatMap((surah) => listRuns(verses.filter((verse) => verse.surah === surah)))
    .map(getRunRange);
}

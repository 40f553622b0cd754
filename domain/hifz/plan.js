// A segment is the part of one surah that lies in one juz: `{ juz, surah, firstVerse, lastVerse }`.
// Every plan, and every choice of verses already known, is a set of whole segments.
import {
  getPreviousVerseKey,
  getVerseCount,
  parseVerseKey,
  QURAN_RANGE,
  SURAH_NUMBERS,
} from '../verseKeys.js';

// prettier-ignore
const JUZ_FIRST_VERSE_KEYS = [
  '1:1', '2:142', '2:253', '3:93', '4:24', '4:148', '5:82', '6:111', '7:88', '8:41',
  '9:93', '11:6', '12:53', '15:1', '17:1', '18:75', '21:1', '23:1', '25:21', '27:56',
  '29:46', '33:31', '36:28', '39:32', '41:47', '46:1', '51:31', '58:1', '67:1', '78:1',
];

export const PLAN_SCOPES = ['quran', 'juz', 'surahs'];
export const PLAN_DIRECTIONS = ['backward', 'forward'];
export const DAILY_TARGET_RANGE = { min: 1, max: 50 };
export const JUZ_NUMBERS = JUZ_FIRST_VERSE_KEYS.map((_, index) => index + 1);
export const DEFAULT_PLAN = {
  scope: 'juz',
  juzNumbers: [30],
  surahs: [],
  direction: 'backward',
  dailyTarget: 3,
};

function listJuzSegments(juz) {
  const nextVerseKey = JUZ_FIRST_VERSE_KEYS[juz];
  const first = parseVerseKey(JUZ_FIRST_VERSE_KEYS[juz - 1]);
  const last = parseVerseKey(
    nextVerseKey ? getPreviousVerseKey(nextVerseKey) : QURAN_RANGE.lastVerseKey,
  );
  return SURAH_NUMBERS.slice(first.surah - 1, last.surah).map((surah) => ({
    juz,
    surah,
    firstVerse: surah === first.surah ? first.verse : 1,
    lastVerse: surah === last.surah ? last.verse : getVerseCount(surah),
  }));
}

const SEGMENTS = JUZ_NUMBERS.flatMap(listJuzSegments);

export function isSegmentSelected({ juz, surah }, { juzNumbers, surahs }) {
  return juzNumbers.includes(juz) || surahs.includes(surah);
}

export function isSegmentPlanned({ juz, surah }, plan) {
  if (plan.scope === 'juz') return plan.juzNumbers.includes(juz);
  return plan.scope === 'quran' || plan.surahs.includes(surah);
}

/** `selection` is `{ juzNumbers, surahs }`. */
export function listSelectedSegments(selection) {
  return SEGMENTS.filter((segment) => isSegmentSelected(segment, selection));
}

/** A backward plan takes its surahs in reverse, and still learns each one from its start. */
export function listPlanSegments(plan) {
  const surahOrder = plan.direction === 'backward' ? -1 : 1;
  return SEGMENTS.filter((segment) => isSegmentPlanned(segment, plan)).sort(
    (first, second) => (first.surah - second.surah) * surahOrder || first.juz - second.juz,
  );
}

export function listUnplannedSegments(plan) {
  return SEGMENTS.filter((segment) => !isSegmentPlanned(segment, plan));
}

/** Counts from today, so a missed day moves the result. Returns null when nothing remains. */
export function calculateFinishDay({ remainingCount, learnedTodayCount, dailyTarget, today }) {
  if (remainingCount === 0) return null;
  const todayCount = Math.max(0, dailyTarget - learnedTodayCount);
  return today + Math.ceil(Math.max(0, remainingCount - todayCount) / dailyTarget);
}

// Keys contain no generated id, so two phones that work offline write to the same records.
// A learner key is the learner's id, or "self" for the account holder.
import { getEpochMs } from '../time.js';
import { formatVerseKey, getVerseCount } from '../verseKeys.js';
import { getIsoDate } from './days.js';
import { isKnown, resolveStatus, VERSE_STATUSES } from './scheduling.js';

export function getLearnerKey(learnerId, userId) {
  return learnerId === userId ? 'self' : learnerId;
}

export function formatPlanKey(learnerKey) {
  return `${learnerKey}/plan`;
}

/** The key of a surah's milestone, and the name of the partition that holds its verses. */
export function formatSurahKey(learnerKey, surah) {
  return `${learnerKey}/${surah}`;
}

export function formatDayKey(learnerKey, day) {
  return `${learnerKey}/${getIsoDate(day)}`;
}

/** The surah number in a milestone's key, or the date in a day's key, as text. */
export function getKeySuffix(key) {
  return key.split('/').at(-1);
}

function formatVerseRecordKey(learnerKey, surah, verse) {
  return `${formatSurahKey(learnerKey, surah)}/${verse}`;
}

/** An array, because field names would take more storage than the values. A new verse is null. */
export function encodeVerseState(state) {
  if (state.status === 'new') return null;
  const statusIndex = VERSE_STATUSES.indexOf(state.status);
  if (!isKnown(state)) return [statusIndex];
  const { learnedDay, reviewedDay, dueDay, stability, difficulty } = state;
  return [statusIndex, learnedDay, reviewedDay, dueDay, stability, difficulty];
}

export function decodeVerseState(value) {
  if (!value) return { status: 'new' };
  const [statusIndex, learnedDay, reviewedDay, dueDay, stability, difficulty] = value;
  const status = VERSE_STATUSES[statusIndex];
  return { status, learnedDay, reviewedDay, dueDay, stability, difficulty };
}

/** Maps record keys to values. Each of `changes` is `{ surah, verse, state }`. */
export function encodeVerseChanges(learnerKey, changes) {
  return Object.fromEntries(
    changes.map(({ surah, verse, state }) => [
      formatVerseRecordKey(learnerKey, surah, verse),
      encodeVerseState(state),
    ]),
  );
}

/**
 * Returns the state of each verse in a surah, or in a part of it, as it applies today.
 * In `source`, `partitions[partitionName][key]` is a record, and `correctedAtByVerseKey` has the
 * time of each verse's latest memorization correction.
 */
export function listVerseStates(
  source,
  { surah, firstVerse = 1, lastVerse = getVerseCount(surah) },
) {
  const { learnerKey, partitions, correctedAtByVerseKey, today } = source;
  const records = partitions?.[formatSurahKey(learnerKey, surah)];
  return Array.from({ length: lastVerse - firstVerse + 1 }, (_, index) => {
    const verse = firstVerse + index;
    const record = records?.[formatVerseRecordKey(learnerKey, surah, verse)];
    const state = decodeVerseState(record?.value);
    const correctedAt = correctedAtByVerseKey[formatVerseKey({ surah, verse })];
    const isCorrected =
      Boolean(correctedAt && record) && getEpochMs(correctedAt) > record.updatedAt;
    const status = resolveStatus(state, { isCorrected, today });
    return { ...state, surah, verse, status, storedStatus: state.status, isCorrected };
  });
}

/** Verses that have only become overdue still count, so a long surah can be completed. */
export function isSurahComplete(source, surah) {
  return listVerseStates(source, { surah }).every((state) => state.storedStatus === 'memorized');
}

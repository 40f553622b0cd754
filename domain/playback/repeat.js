// A repeat is `{ mode, count, verseCount }`. `count` is the total number of plays of whatever the
// mode names: "verse", "range" or "surah" (in a playlist, the whole playlist). `verseCount` is the
// number of plays of each verse within a range.
export const REPEAT_COUNT_RANGE = { min: 1, max: 99 };
const DEFAULT_REPEAT_COUNT = 3;
export const NO_REPEAT = { mode: 'off', count: DEFAULT_REPEAT_COUNT, verseCount: 1 };

export function getVersePlayCount({ mode, count, verseCount }) {
  if (mode === 'verse') return count;
  return mode === 'range' ? verseCount : 1;
}

export function getQueuePlayCount({ mode, count }) {
  return mode === 'range' || mode === 'surah' ? count : 1;
}

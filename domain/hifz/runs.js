// A run is a list of consecutive verses of one surah, each with its `surah` and `verse`.
import { formatVerseKey } from '../verseKeys.js';

export const MAX_RUN_LENGTH = 20;

/** `verses` are ascending, in one surah. A group may skip up to `maxGap` verses at a time. */
export function groupConsecutiveVerses(verses, maxGap = 0) {
  const groups = [];
  for (const item of verses) {
    const group = groups.at(-1);
    if (group && item.verse - group.at(-1).verse <= maxGap + 1) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function splitEvenly(verses) {
  const runCount = Math.ceil(verses.length / MAX_RUN_LENGTH);
  const getStartIndex = (runIndex) => Math.ceil((runIndex * verses.length) / runCount);
  return Array.from({ length: runCount }, (_, runIndex) =>
    verses.slice(getStartIndex(runIndex), getStartIndex(runIndex + 1)),
  );
}

/** Divides `verses` into runs that are short enough to recite and grade as one. */
export function listRuns(verses) {
  return groupConsecutiveVerses(verses).flatMap(splitEvenly);
}

export function getRunRange(run) {
  return { firstVerseKey: formatVerseKey(run[0]), lastVerseKey: formatVerseKey(run.at(-1)) };
}

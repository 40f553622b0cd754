import { compareVerseKeys, getNextVerseKey, parseVerseKey } from '../verseKeys.js';

// A tutor does not point at every verse that is recited well. A longer gap is a jump.
const MAX_GAP_VERSE_COUNT = 10;

function isWithinGap(verseKey, laterVerseKey) {
  let nextVerseKey = verseKey;
  for (let step = 0; nextVerseKey && step < MAX_GAP_VERSE_COUNT; step += 1) {
    nextVerseKey = getNextVerseKey(nextVerseKey);
    if (nextVerseKey === laterVerseKey) return true;
  }
  return false;
}

/** A lesson opens with the pointer on `openingVerseKey`, so the tutor need not point at it. */
export function isOpeningVerseRecited(openingVerseKey, firstPointedVerseKey) {
  const opening = parseVerseKey(openingVerseKey);
  const { surah, verse } = parseVerseKey(firstPointedVerseKey);
  return surah === opening.surah && Math.abs(verse - opening.verse) <= MAX_GAP_VERSE_COUNT;
}

/** Returns the range of the largest cluster of `verseKeys`, or null when there are none. */
export function suggestRecitedRange(verseKeys) {
  let cluster = [];
  let largestCluster = [];
  for (const verseKey of [...new Set(verseKeys)].sort(compareVerseKeys)) {
    if (!isWithinGap(cluster.at(-1), verseKey)) cluster = [];
    cluster.push(verseKey);
    if (cluster.length > largestCluster.length) largestCluster = cluster;
  }
  if (largestCluster.length === 0) return null;
  return { firstVerseKey: largestCluster[0], lastVerseKey: largestCluster.at(-1) };
}

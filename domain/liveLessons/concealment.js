import {
  compareWordKeys,
  getFirstWordKey,
  getNextVerseKey,
  getVerseKeyOfWord,
} from '../verseKeys.js';

// While `isHidden` is true, the student sees only the inclusive range of revealed words.
export const NO_CONCEALMENT = { isHidden: false, firstRevealedKey: null, lastRevealedKey: null };
export const FULL_CONCEALMENT = { ...NO_CONCEALMENT, isHidden: true };

export function isWordHidden({ isHidden, firstRevealedKey, lastRevealedKey }, wordKey) {
  if (!isHidden) return false;
  if (!firstRevealedKey || !lastRevealedKey) return true;
  return (
    compareWordKeys(wordKey, firstRevealedKey) < 0 || compareWordKeys(wordKey, lastRevealedKey) > 0
  );
}

/** The word that `pointer` is on, or the first word of its verse. */
export function getPointerWordKey({ verseKey, wordKey }) {
  return wordKey ?? getFirstWordKey(verseKey);
}

function getNextWordKey(wordKey, wordKeys) {
  const nextVerseKey = getNextVerseKey(getVerseKeyOfWord(wordKey));
  const fallbackKey = nextVerseKey ? getFirstWordKey(nextVerseKey) : wordKey;
  return wordKeys[wordKeys.indexOf(wordKey) + 1] ?? fallbackKey;
}

/**
 * Extends the revealed range by one word, or restarts it at a pointer that has moved outside it.
 * `wordKeys` lists the words of the whole verses on screen, in order.
 */
export function revealNextWord(concealment, pointer, wordKeys) {
  const pointerKey = getPointerWordKey(pointer);
  if (isWordHidden(concealment, pointerKey) || !wordKeys.includes(concealment.lastRevealedKey)) {
    return { isHidden: true, firstRevealedKey: pointerKey, lastRevealedKey: pointerKey };
  }
  return { ...concealment, lastRevealedKey: getNextWordKey(concealment.lastRevealedKey, wordKeys) };
}

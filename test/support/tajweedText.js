import { findSpans } from '@rehal/domain/tajweed/findSpans';
import { getVerseKeyOfWord, parseWordKey } from '@rehal/domain/verseKeys';
import { readUthmaniVerses } from '../../scripts/content/quran/uthmaniText.js';

const VERSES_BY_KEY = new Map(readUthmaniVerses().map((verse) => [verse.verseKey, verse]));

export function getVerseOfWord(wordKey) {
  return VERSES_BY_KEY.get(getVerseKeyOfWord(wordKey));
}

export function getWordText(wordKey) {
  return getVerseOfWord(wordKey).words[parseWordKey(wordKey).position - 1];
}

export function listWordSpans(wordKey) {
  return findSpans(getVerseOfWord(wordKey)).filter(({ letter }) => letter.wordKey === wordKey);
}

import { FOCUS_GROUP } from '@rehal/domain/tajweed/colorSegments';
import { formatWordKey } from '@rehal/domain/verseKeys';
import { createSegmentCalculator } from '../tajweed/wordSegments.js';

/** The colour group of each character, with only the `{ start, end }` ranges coloured. */
export function listFocusGroups(wordText, ranges) {
  return Array.from(wordText, (_, offset) =>
    ranges.some(({ start, end }) => offset >= start && offset < end) ? FOCUS_GROUP : null,
  );
}

/** Returns a function that gives a word as WordGlyphs takes it, in the given colours. */
export function createWordFactory() {
  const calculateSegments = createSegmentCalculator();
  return function createWord({ surah, verse, words }, position, colorGroups = []) {
    const wordText = words[position - 1];
    return {
      wordKey: formatWordKey({ surah, verse, position }),
      text: { uthmani: wordText },
      tajweedSegments: calculateSegments(wordText, colorGroups),
    };
  };
}

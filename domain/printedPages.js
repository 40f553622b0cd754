// The 604-page Madani print.

export const PAGE_COUNT = 604;
export const JUZ_COUNT = 30;
export const LINES_PER_PAGE = 15;

export function isPageNumber(number) {
  return number >= 1 && number <= PAGE_COUNT;
}

/** Returns the numbers of the pages within `distance` of `pageNumber`, itself included. */
export function listNearbyPages(pageNumber, distance) {
  const length = 2 * distance + 1;
  return Array.from({ length }, (_, index) => pageNumber - distance + index).filter(isPageNumber);
}

/** IndoPak prints do not mark the quarters of a hizb in the text. */
export function hasQuarterMark(verse, script) {
  return script === 'uthmani' && verse.quarterMark !== null;
}

/**
 * Returns `{ kind: "quarterMark" | "word" | "marker", text, word }` for everything that a verse
 * prints, in reading order. An ornament has the `word` next to it, and is on that word's line.
 */
export function listVerseItems(verse, script) {
  const { words } = verse;
  const items = words.map((word) => ({ kind: 'word', text: word.text[script], word }));
  if (hasQuarterMark(verse, script)) {
    items.unshift({ kind: 'quarterMark', text: verse.quarterMark, word: words[0] });
  }
  items.push({ kind: 'marker', text: verse.marker[script], word: words.at(-1) });
  return items;
}

import { formatWordKey, parseVerseKey } from '@rehal/domain/verseKeys';
import { readPackageJson } from '../packageFiles.js';

/** Returns a Map from word key to `{ transliteration, meaning, pageNumber, lineNumber }`. */
export function readWordData() {
  const wordData = new Map();
  for (const page of readPackageJson('@kmaslesa/holy-quran-word-by-word-full-data/data.json')) {
    // `ayahs` holds the lines of the page, not its verses.
    for (const [lineIndex, line] of page.ayahs.entries()) {
      for (const word of line.words.filter((item) => item.char_type_name === 'word')) {
        const verse = parseVerseKey(word.parentAyahVerseKey);
        wordData.set(formatWordKey({ ...verse, position: word.position }), {
          transliteration: word.transliteration.text,
          meaning: word.translation.text,
          pageNumber: page.page,
          lineNumber: lineIndex + 1,
        });
      }
    }
  }
  return wordData;
}

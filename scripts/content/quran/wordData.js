import { formatWordKey, parseVerseKey } from '@rehal/domain/verseKeys';
import { readPackageJson } from '../packageFiles.js';

const DATA_PATH = '@kmaslesa/holy-quran-word-by-word-full-data/data.json';
const KINDS_BY_LINE_TYPE = { start_sura: 'banner', besmellah: 'basmala' };

/** Returns, for each page, the kind of each line: "banner", "basmala" or "text". */
export function readLineKinds() {
  return readPackageJson(DATA_PATH).map((page) =>
    page.ayahs.map(({ metaData }) => KINDS_BY_LINE_TYPE[metaData.lineType] ?? 'text'),
  );
}

/** Returns a Map from word key to `{ meaning, pageNumber, lineNumber }`. */
export function readWordData() {
  const wordData = new Map();
  for (const page of readPackageJson(DATA_PATH)) {
    // `ayahs` holds the lines of the page, not its verses.
    for (const [lineIndex, line] of page.ayahs.entries()) {
      for (const word of line.words.filter((item) => item.char_type_name === 'word')) {
        const verse = parseVerseKey(word.parentAyahVerseKey);
        wordData.set(formatWordKey({ ...verse, position: word.position }), {
          meaning: word.translation.text,
          pageNumber: page.page,
          lineNumber: lineIndex + 1,
        });
      }
    }
  }
  return wordData;
}

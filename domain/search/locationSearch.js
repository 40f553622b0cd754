import { JUZ_COUNT, PAGE_COUNT } from '../printedPages.js';
import { normalizeSearchText } from '../textInput.js';
import { formatVerseKey, isVerseKey, SURAH_COUNT } from '../verseKeys.js';
import { searchSurahNames, SURAH_WORD_PATTERN } from './surahSearch.js';

const NUMBERED_KINDS = [
  { kind: 'surah', count: SURAH_COUNT, wordPattern: SURAH_WORD_PATTERN },
  { kind: 'juz', count: JUZ_COUNT, wordPattern: /^(juzz?|(?:si)?parah?|(?:ال)?جزء|پاره) / },
  { kind: 'page', count: PAGE_COUNT, wordPattern: /^(page|halaman|(?:ال)?صفحه) / },
];
const VERSE_WORD_PATTERN = / (verset?|aya[ht]?|(?:ال)?ايه|ايت) (?=\d)/;
const TRAILING_NUMBER_PATTERN = /^(.*?) ?(\d+)$/;
const AYAT_AL_KURSI = { verseKey: '2:255', namePattern: /ko?urs[iy]|[هت] (ال)?كرسي/ };

function listNumberedLocations(kinds, number) {
  return kinds
    .filter(({ count }) => number >= 1 && number <= count)
    .map(({ kind }) => ({ kind, number }));
}

function createVerseLocation(surah, verse) {
  const verseKey = formatVerseKey({ surah, verse });
  return isVerseKey(verseKey) ? { kind: 'verse', verseKey } : { kind: 'missingVerse', surah };
}

/**
 * Reads "36", "page 50", "2:255", "yasin" or "baqarah 255". Returns a list of
 * `{ kind: "surah" | "juz" | "page", number }`, `{ kind: "verse", verseKey }` or
 * `{ kind: "missingVerse", surah }`.
 */
export function searchLocations(queryText, surahNames) {
  const text = normalizeSearchText(queryText).replace(VERSE_WORD_PATTERN, ' ');
  if (AYAT_AL_KURSI.namePattern.test(text))
    return [{ kind: 'verse', verseKey: AYAT_AL_KURSI.verseKey }];
  const [, prefix, digits] = TRAILING_NUMBER_PATTERN.exec(text) ?? [];
  if (!digits)
    return searchSurahNames(queryText, surahNames).map((number) => ({ kind: 'surah', number }));

  const kinds = NUMBERED_KINDS.filter(
    ({ wordPattern }) => text.replace(wordPattern, '') === digits,
  );
  if (kinds.length > 0) return listNumberedLocations(kinds, Number(digits));
  return searchLocations(prefix, surahNames)
    .filter(({ kind }) => kind === 'surah')
    .map(({ number }) => createVerseLocation(number, Number(digits)));
}

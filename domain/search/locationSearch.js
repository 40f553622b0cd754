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
// Ayat al-Kursi and Juz Amma.
const NAMED_LOCATIONS = [
  { location: { kind: 'verse', verseKey: '2:255' }, namePattern: /ko?urs[iy]|[هت] (ال)?كرسي/ },
  { location: { kind: 'juz', number: 30 }, namePattern: /^(juzz? ?amma|جزء عم)$/ },
];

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
  const namedLocation = NAMED_LOCATIONS.find(({ namePattern }) => namePattern.test(text));
  if (namedLocation) return [namedLocation.location];
  const [, prefix, digits] = TRAILING_NUMBER_PATTERN.exec(text) ?? [];
  if (!digits)
    return searchSurahNames(queryText, surahNames).map((number) => ({ kind: 'surah', number }));

  const kinds = NUMBERED_KINDS.filter(
    ({ wordPattern }) => text.replace(wordPattern, '') === digits,
  );
  if (kinds.length > 0) return listNumberedLocations(kinds, Number(digits));
  return searchLocations(prefix, surahNames).flatMap((location) => {
    if (location.kind === 'surah') return createVerseLocation(location.number, Number(digits));
    // After a verse, the number ends a range such as "2:1-5".
    return location.kind === 'verse' ? location : [];
  });
}

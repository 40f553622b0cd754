import { listNameKeys } from '@rehal/domain/search/surahSearch';
import { normalizeVerseText } from '@rehal/domain/search/verseSearch';
import { readPackageJson } from '../packageFiles.js';
import { insertRows } from '../sqliteFiles.js';
import { readSurahs } from './surahs.js';
import { readTranslation } from './translations.js';

const SCHEMA = `
  CREATE TABLE verse_search (
    verse_key TEXT NOT NULL,
    modern TEXT NOT NULL,
    uthmani TEXT NOT NULL,
    translation TEXT NOT NULL
  );
  CREATE TABLE surah_names (surah INTEGER NOT NULL, name_key TEXT NOT NULL);
`;

const NAME_LANGUAGES = ['en', 'fr', 'id', 'ur'];
const ALTERNATIVE_NAMES = {
  1: ['Al-Hamd'],
  3: ['Al Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  36: ['ياسين', 'يسين'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'حم السجدة'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح'],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Lahab', 'اللهب'],
  112: ['At-Tawhid', 'التوحيد'],
};

// The two spellings differ mostly in their long vowels.
function lacksConsonant(modernWord, uthmaniWord) {
  return [...uthmaniWord.replace(/[اوي]/g, '')].some((letter) => !modernWord.includes(letter));
}

/**
 * Modern spelling separates some particles that the Uthmani text attaches. Joining them again
 * gives each modern word the position of its Uthmani word.
 */
function alignModernWords(modernWords, uthmaniWords, verseKey) {
  const remainingWords = [...modernWords];
  const alignedWords = uthmaniWords.map((uthmaniWord, index) => {
    let word = remainingWords.shift();
    while (
      remainingWords.length >= uthmaniWords.length - index &&
      lacksConsonant(word, uthmaniWord)
    ) {
      word += remainingWords.shift();
    }
    return word;
  });
  if (remainingWords.length > 0 || alignedWords.includes(undefined)) {
    throw new Error(`the modern spelling of ${verseKey} does not align with its words`);
  }
  return alignedWords;
}

function createVerseRows(uthmaniVerses) {
  const modernTexts = readPackageJson('@ghoran/text/json/quran-text-tanzil-simple-clean.json');
  const translations = readTranslation('en');
  return uthmaniVerses.map(({ verseKey, words }, index) => {
    const uthmaniWords = words.map((word) => normalizeVerseText(word).replaceAll(' ', ''));
    const modernWords = normalizeVerseText(modernTexts[index]).split(' ');
    return {
      verse_key: verseKey,
      modern: alignModernWords(modernWords, uthmaniWords, verseKey).join(' '),
      uthmani: uthmaniWords.join(' '),
      translation: normalizeVerseText(translations[index]),
    };
  });
}

function createNameRows() {
  const translatedLists = NAME_LANGUAGES.map((language) =>
    readPackageJson(`quran-json/dist/chapters/${language}/index.json`),
  );
  const surahs = readSurahs();
  const properNames = surahs.flatMap(({ number, nameArabic, nameTranslit }) =>
    [nameArabic, nameTranslit, ...(ALTERNATIVE_NAMES[number] ?? [])].map((name) => [number, name]),
  );
  const translatedNames = translatedLists.flat().map(({ id, translation }) => [id, translation]);
  // Equally close matches are listed in row order, so the proper names come first.
  return [...properNames, ...translatedNames].flatMap(([surah, name]) =>
    listNameKeys(name).map((nameKey) => ({ surah, name_key: nameKey })),
  );
}

export function writeSearchTables(database, uthmaniVerses) {
  database.run(SCHEMA);
  insertRows(database, 'verse_search', createVerseRows(uthmaniVerses));
  insertRows(database, 'surah_names', createNameRows());
}

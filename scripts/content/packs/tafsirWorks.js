import { listVerseKeys, parseVerseKey, QURAN_RANGE } from '@rehal/domain/verseKeys';
import { readTranslation } from '../quran/translations.js';
import { listSources } from '../sources.js';
import { insertRows } from '../sqliteFiles.js';
import { parseCompressedJson } from './compressedJson.js';
import { parseTafsirBlocks } from './tafsirBlocks.js';

const SCHEMA = `
  CREATE TABLE tafsir (
    surah INTEGER NOT NULL,
    first_verse INTEGER NOT NULL,
    last_verse INTEGER NOT NULL,
    blocks TEXT NOT NULL,
    PRIMARY KEY (surah, first_verse)
  );
`;

const BUNDLED_WORK_ID = 'en-al-mukhtasar';
const PACKAGED_WORKS = [
  { id: 'ar-al-muyassar', title: 'التفسير الميسر', language: 'ar', editionName: 'muyassar' },
  { id: 'ar-al-jalalayn', title: 'تفسير الجلالين', language: 'ar', editionName: 'jalalayn' },
  { id: 'id-al-jalalayn', title: 'Jalalain', language: 'id', editionName: 'jalalayn' },
  { id: 'id-al-muntakhab', title: 'Al-Muntakhab', language: 'id', editionName: 'muntakhab' },
];
const NATIVE_TITLES = {
  'ar-as-sadi': 'تفسير السعدي',
  'ar-al-mukhtasar': 'المختصر في التفسير',
  'ur-as-sadi': 'تفسیر سعدی',
  'ur-bayan-ul-quran': 'بیان القرآن',
};

/** Returns `{ id, title, language, isBundled }` for every work, obtainable or not. */
export function listTafsirWorks() {
  return [...listSources('tafsir'), ...PACKAGED_WORKS].map(({ id, title, language }) => ({
    id,
    title: NATIVE_TITLES[id] ?? title,
    language,
    isBundled: id === BUNDLED_WORK_ID,
  }));
}

/** Returns one text per verse, or null when the work's pinned file is not available. */
export async function readTafsirTexts(workId, readSource) {
  const packagedWork = PACKAGED_WORKS.find(({ id }) => id === workId);
  if (packagedWork) return readTranslation(packagedWork.language, packagedWork.editionName);

  const contents = await readSource(listSources('tafsir').find(({ id }) => id === workId));
  if (!contents) return null;
  const entries = parseCompressedJson(contents);
  return listVerseKeys(QURAN_RANGE).map((verseKey) => {
    // A string names the verse that holds the text of this verse's group.
    const entry = entries[verseKey];
    return (typeof entry === 'string' ? entries[entry] : entry).text;
  });
}

/** Consecutive verses of a surah that have the same text become one row. */
export function writeTafsirTable(database, texts) {
  const verseKeys = listVerseKeys(QURAN_RANGE);
  const rows = [];
  texts.forEach((text, index) => {
    if (!text) return;
    const { surah, verse } = parseVerseKey(verseKeys[index]);
    if (verse > 1 && text === texts[index - 1]) {
      rows.at(-1).last_verse = verse;
    } else {
      const blocks = JSON.stringify(parseTafsirBlocks(text));
      rows.push({ surah, first_verse: verse, last_verse: verse, blocks });
    }
  });
  database.run(SCHEMA);
  insertRows(database, 'tafsir', rows);
}

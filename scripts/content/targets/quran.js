import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_ASSETS_DIRECTORY } from '../../paths.js';
import { FONT_MODULE_PATH, readFonts, writeFonts } from '../quran/fonts.js';
import { parseIndoPakVerses } from '../quran/indoPakText.js';
import { listDivisionStarts, writePageTables } from '../quran/pageTables.js';
import { readSurahs } from '../quran/surahs.js';
import { writeTextTables } from '../quran/textTables.js';
import { readUthmaniVerses } from '../quran/uthmaniText.js';
import { verifyText } from '../quran/verifyText.js';
import { listSources } from '../sources.js';
import { writeDatabaseFile } from '../sqliteFiles.js';
import { TAJWEED_INPUT_PATHS, writeTajweedTables } from '../tajweed/tajweedTables.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'quran.db');
// These short lists appear on most screens, so the app imports them instead of waiting for a query.
const SURAH_LIST_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'surahs.json');
const DIVISION_LIST_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'divisions.json');

export const inputPaths = [
  'scripts/content/quran',
  'scripts/content/textShaping.js',
  'domain/printedPages.js',
  ...TAJWEED_INPUT_PATHS,
];
export const outputPaths = [DATABASE_PATH, SURAH_LIST_PATH, DIVISION_LIST_PATH, FONT_MODULE_PATH];

/** The text is unreadable without its font, so either both are used or neither. */
async function readIndoPakSources(readSource) {
  const corpus = await readSource(listSources('indopak_text')[0]);
  const font = await readSource(listSources('indopak_font')[0]);
  return corpus && font && { corpus, font };
}

export async function buildTarget({ readSource }) {
  const indoPak = await readIndoPakSources(readSource);
  const uthmaniVerses = readUthmaniVerses();
  const indoPakVerses = indoPak && parseIndoPakVerses(indoPak.corpus, uthmaniVerses);
  const fonts = await readFonts(indoPak?.font);

  let divisionStarts;
  await writeDatabaseFile(DATABASE_PATH, async (database) => {
    writeTextTables(database, { uthmaniVerses, indoPakVerses });
    verifyText(database);
    writePageTables(database, fonts);
    divisionStarts = listDivisionStarts(database);
    await writeTajweedTables(database, uthmaniVerses);
  });
  await writeFile(SURAH_LIST_PATH, JSON.stringify(readSurahs()));
  await writeFile(DIVISION_LIST_PATH, JSON.stringify(divisionStarts));
  await writeFonts(fonts);
}

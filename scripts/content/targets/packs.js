import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { getLanguagePackId, getTafsirPackId } from '@rehal/domain/packs';
import { ROOT_DIRECTORY } from '../../paths.js';
import { writeLanguageTable } from '../packs/languageTable.js';
import { listTafsirWorks, readTafsirTexts, writeTafsirTable } from '../packs/tafsirWorks.js';
import { writeDatabaseFile } from '../sqliteFiles.js';

const PACKS_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/generated/packs');
const CATALOG_PATH = path.join(PACKS_DIRECTORY, 'catalog.json');

export const inputPaths = [
  'scripts/content/packs',
  'scripts/content/quran/translations.js',
  'domain/packs.js',
  'domain/search/verseSearch.js',
  'domain/textInput.js',
];
export const outputPaths = [CATALOG_PATH];

/** Returns the pack's catalog entry. */
async function writePack(id, fillDatabase) {
  const filePath = path.join(PACKS_DIRECTORY, `${id}.db`);
  await writeDatabaseFile(filePath, fillDatabase);
  const contents = await readFile(filePath);
  const sha256 = createHash('sha256').update(contents).digest('hex');
  return { id, sizeBytes: contents.length, sha256 };
}

export async function buildTarget({ readSource }) {
  await rm(PACKS_DIRECTORY, { recursive: true, force: true });
  const packs = [];
  for (const language of APP_LANGUAGE_CODES.filter((code) => code !== DEFAULT_LANGUAGE)) {
    const fillDatabase = (database) => writeLanguageTable(database, language, readSource);
    packs.push(await writePack(getLanguagePackId(language), fillDatabase));
  }
  for (const work of listTafsirWorks().filter(({ isBundled }) => !isBundled)) {
    const texts = await readTafsirTexts(work.id, readSource);
    const fillDatabase = (database) => writeTafsirTable(database, texts);
    if (texts) packs.push(await writePack(getTafsirPackId(work.id), fillDatabase));
  }
  await writeFile(CATALOG_PATH, JSON.stringify(packs));
}

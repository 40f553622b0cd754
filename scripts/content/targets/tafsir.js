import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_ASSETS_DIRECTORY } from '../../paths.js';
import { listTafsirWorks, readTafsirTexts, writeTafsirTable } from '../packs/tafsirWorks.js';
import { writeDatabaseFile } from '../sqliteFiles.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'tafsir.db');
const WORK_LIST_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'tafsirWorks.json');

export const inputPaths = ['scripts/content/packs'];
export const outputPaths = [DATABASE_PATH, WORK_LIST_PATH];

export async function buildTarget({ readSource }) {
  const works = listTafsirWorks();
  const texts = await readTafsirTexts(works.find(({ isBundled }) => isBundled).id, readSource);
  await writeDatabaseFile(DATABASE_PATH, (database) => writeTafsirTable(database, texts ?? []));
  await writeFile(WORK_LIST_PATH, JSON.stringify(works));
}

import path from 'node:path';
import { GENERATED_ASSETS_DIRECTORY } from '../../paths.js';
import { writeSearchTables } from '../quran/searchTables.js';
import { readUthmaniVerses } from '../quran/uthmaniText.js';
import { writeDatabaseFile } from '../sqliteFiles.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'search.db');

export const inputPaths = ['scripts/content/quran', 'domain/search', 'domain/textInput.js'];
export const outputPaths = [DATABASE_PATH];

export function buildTarget() {
  return writeDatabaseFile(DATABASE_PATH, (database) =>
    writeSearchTables(database, readUthmaniVerses()),
  );
}

// The interface text of every language but English, which is in the JavaScript bundle.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { GENERATED_ASSETS_DIRECTORY, ROOT_DIRECTORY } from '../../paths.js';
import { insertRows, writeDatabaseFile } from '../sqliteFiles.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'messages.db');
const LOCALES_PATH = 'src/i18n/locales';

// `messages` is the JSON of one locale file.
const SCHEMA = `
  CREATE TABLE namespaces (
    language TEXT NOT NULL,
    namespace TEXT NOT NULL,
    messages TEXT NOT NULL,
    PRIMARY KEY (language, namespace)
  );`;

export const inputPaths = [LOCALES_PATH];
export const outputPaths = [DATABASE_PATH];

function createNamespaceRows(language) {
  const directory = path.join(ROOT_DIRECTORY, LOCALES_PATH, language);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => ({
      language,
      namespace: path.parse(fileName).name,
      messages: JSON.stringify(JSON.parse(readFileSync(path.join(directory, fileName)))),
    }));
}

export async function buildTarget() {
  const languages = APP_LANGUAGE_CODES.filter((language) => language !== DEFAULT_LANGUAGE);
  await writeDatabaseFile(DATABASE_PATH, (database) => {
    database.run(SCHEMA);
    insertRows(database, 'namespaces', languages.flatMap(createNamespaceRows));
  });
}

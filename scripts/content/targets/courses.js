import path from 'node:path';
import { COURSE_LANGUAGES, UNIT_IDS } from '@rehal/domain/courses/catalog';
import { GENERATED_ASSETS_DIRECTORY } from '../../paths.js';
import { readCourseFile, selectLanguage } from '../courses/courseFiles.js';
import { createExampleResolver } from '../courses/examples.js';
import { createWordFactory } from '../courses/exampleWords.js';
import { listSampleWords } from '../courses/sampleWords.js';
import { readUthmaniVerses } from '../quran/uthmaniText.js';
import { insertRows, writeDatabaseFile } from '../sqliteFiles.js';
import { TAJWEED_INPUT_PATHS } from '../tajweed/tajweedTables.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'courses.db');

// `pages`, `exercises` and `word` are JSON. The `sign_id` of a letter by itself is "none".
const SCHEMA = `
  CREATE TABLE units (
    language TEXT NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    pages TEXT NOT NULL,
    exercises TEXT NOT NULL,
    PRIMARY KEY (language, id)
  );
  CREATE TABLE letter_hints (language TEXT NOT NULL, letter_id TEXT NOT NULL, hint TEXT NOT NULL);
  CREATE TABLE sample_words (sign_id TEXT NOT NULL, letter_id TEXT NOT NULL, word TEXT NOT NULL);
`;

export const inputPaths = [
  'content/courses',
  'domain/courses',
  'scripts/content/courses',
  ...TAJWEED_INPUT_PATHS,
];
export const outputPaths = [DATABASE_PATH];

function createUnitRows(unitId, resolveExample) {
  const unit = readCourseFile(`units/${unitId}`);
  for (const page of unit.pages) page.examples = page.examples?.map(resolveExample);
  return COURSE_LANGUAGES.map((language) => {
    const { title, summary, pages, exercises } = selectLanguage(unit, language);
    return {
      language,
      id: unitId,
      title,
      summary,
      pages: JSON.stringify(pages),
      exercises: JSON.stringify(exercises),
    };
  });
}

function createHintRows(language) {
  const hints = selectLanguage(readCourseFile('letterHints'), language);
  return Object.entries(hints).map(([letterId, hint]) => ({ language, letter_id: letterId, hint }));
}

export async function buildTarget() {
  const verses = readUthmaniVerses();
  const createWord = createWordFactory();
  const resolveExample = createExampleResolver(verses, createWord);
  const unitRows = UNIT_IDS.flatMap((unitId) => createUnitRows(unitId, resolveExample));
  const sampleRows = listSampleWords(verses, createWord).map(({ signId, letterId, word }) => ({
    sign_id: signId,
    letter_id: letterId,
    word: JSON.stringify(word),
  }));

  await writeDatabaseFile(DATABASE_PATH, (database) => {
    database.run(SCHEMA);
    insertRows(database, 'units', unitRows);
    insertRows(database, 'letter_hints', COURSE_LANGUAGES.flatMap(createHintRows));
    insertRows(database, 'sample_words', sampleRows);
  });
}

import { COURSE_LANGUAGES } from '@rehal/domain/courses/catalog';
import { EXERCISE_RANGES } from '@rehal/domain/courses/exercises';
import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { useTranslation } from 'react-i18next';
import COURSES_DATABASE from '../../assets/generated/courses.db';
import { listSpans } from './tajweedSpans';
import { useContentQuery } from './useContentQuery';
import { listVerses, QURAN_DATABASE } from './verses';

/** The app language if the units are written in it, and otherwise English. */
export function useCourseLanguage() {
  const { language } = useTranslation().i18n;
  return COURSE_LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE;
}

/** Runs `sql` with one parameter, and gives an object of the entries that `createEntry` returns. */
function useCourseTableQuery(sql, parameter, createEntry) {
  return useContentQuery(COURSES_DATABASE, ['courses', sql, parameter], async (database) =>
    Object.fromEntries((await database.getRows(sql, [parameter])).map(createEntry)),
  );
}

/** Gives each unit's `{ title, summary, pages, exercises }` by its id. */
export function useUnitsQuery() {
  return useCourseTableQuery(
    'SELECT * FROM units WHERE language = ?',
    useCourseLanguage(),
    ({ id, title, summary, pages, exercises }) => [
      id,
      { id, title, summary, pages: JSON.parse(pages), exercises: JSON.parse(exercises) },
    ],
  );
}

export function useLetterHintsQuery() {
  return useCourseTableQuery(
    'SELECT * FROM letter_hints WHERE language = ?',
    useCourseLanguage(),
    (row) => [row.letter_id, row.hint],
  );
}

/** Gives, by letter id, a word in which that letter has the sign. */
export function useSampleWordsQuery(signId) {
  return useCourseTableQuery('SELECT * FROM sample_words WHERE sign_id = ?', signId, (row) => [
    row.letter_id,
    JSON.parse(row.word),
  ]);
}

async function listVersesWithSpans(database, range) {
  const [verses, spans] = await Promise.all([
    listVerses(database, range),
    listSpans(database, range),
  ]);
  const versesByKey = new Map(verses.map((verse) => [verse.verseKey, { ...verse, spans: [] }]));
  for (const span of spans) versesByKey.get(span.verseKey).spans.push(span);
  return [...versesByKey.values()];
}

/** The verses that exercises are drawn from, each with its `spans`. */
export async function listExerciseVerses(database) {
  const lists = await Promise.all(
    EXERCISE_RANGES.map((range) => listVersesWithSpans(database, range)),
  );
  return lists.flat();
}

export function useExerciseVersesQuery() {
  return useContentQuery(QURAN_DATABASE, ['exerciseVerses'], listExerciseVerses);
}

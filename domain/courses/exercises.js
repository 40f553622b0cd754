import {
  createFindLetter,
  createFindPoint,
  createFindSyllable,
  createMatchForm,
} from './letterExercises.js';
import { createRandomPicker } from './random.js';
import {
  createCountMadd,
  createFindRule,
  createFindSign,
  createNameRule,
} from './verseExercises.js';

/** Surah 1 and juz 30, which learners know best. */
export const EXERCISE_RANGES = [
  { firstVerseKey: '1:1', lastVerseKey: '1:7' },
  { firstVerseKey: '78:1', lastVerseKey: '114:6' },
];
const WORD_COUNT_RANGE = { min: 3, max: 7 };

function createQuiz({ question, answer, distractors, explanation }, { pickItems }) {
  return { question, answer, explanation, options: pickItems([answer, ...distractors]) };
}

const CREATORS_BY_TYPE = {
  findRule: createFindRule,
  findSign: createFindSign,
  nameRule: createNameRule,
  countMadd: createCountMadd,
  findLetter: createFindLetter,
  matchForm: createMatchForm,
  findSyllable: createFindSyllable,
  findPoint: createFindPoint,
  quiz: createQuiz,
};

/**
 * Returns one exercise for each of a unit's `definitions`, with no verse used twice. An exercise is
 * either a choice, with `options` and an `answer`, or a search, with `answerWordKeys`.
 */
export function generateExercises({ definitions, verses, seed }) {
  const picker = createRandomPicker(seed);
  let unusedVerses = verses.filter(
    ({ words }) => words.length >= WORD_COUNT_RANGE.min && words.length <= WORD_COUNT_RANGE.max,
  );
  return definitions.map(({ type, ...definition }) => {
    const exercise = CREATORS_BY_TYPE[type](definition, { ...picker, verses: unusedVerses });
    unusedVerses = unusedVerses.filter((verse) => verse !== exercise.verse);
    return { type, ...exercise };
  });
}

export function isSearch(exercise) {
  return 'answerWordKeys' in exercise;
}

/** A response lists the chosen options or word keys. A choice holds one at a time. */
export function updateResponse(exercise, response, item) {
  if (!isSearch(exercise)) return [item];
  return response.includes(item) ? response.filter((other) => other !== item) : [...response, item];
}

/** Returns "found", "missed" or "wrong", or null for a word that was rightly left alone. */
export function gradeWord({ answerWordKeys, optionalWordKeys }, response, wordKey) {
  const isChosen = response.includes(wordKey);
  if (answerWordKeys.includes(wordKey)) return isChosen ? 'found' : 'missed';
  if (!isChosen) return null;
  return optionalWordKeys.includes(wordKey) ? 'found' : 'wrong';
}

export function isResponseCorrect(exercise, response) {
  if (!isSearch(exercise)) return response[0] === exercise.answer;
  return [...exercise.answerWordKeys, ...response].every(
    (wordKey) => gradeWord(exercise, response, wordKey) === 'found',
  );
}

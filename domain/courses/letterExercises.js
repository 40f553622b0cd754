import { LETTER_IDS } from '../tajweed/alphabet.js';
import { ARTICULATION_POINTS, getPointNumber, POINT_NUMBERS } from './articulationPoints.js';

const OPTION_COUNT = 4;
const JOINED_FORMS = ['start', 'middle', 'end'];
// Plain shapes, so that the sign is what the learner has to tell apart.
const SYLLABLE_LETTERS = ['ba', 'ta', 'jim', 'dal', 'ra', 'sin', 'fa', 'kaf', 'mim', 'nun'];

export function createFindLetter({ letters = LETTER_IDS }, { pickItem, pickItems }) {
  const options = pickItems(letters, OPTION_COUNT);
  return { options, answer: pickItem(options) };
}

export function createMatchForm(definition, context) {
  return { ...createFindLetter(definition, context), form: context.pickItem(JOINED_FORMS) };
}

/** `signs` are the possible answers, and `options` the signs to choose from. */
export function createFindSyllable({ options, signs = options }, { pickItem, pickItems }) {
  return {
    letterId: pickItem(SYLLABLE_LETTERS),
    options: pickItems(options),
    answer: pickItem(signs),
  };
}

export function createFindPoint({ letters }, { pickItem, pickItems }) {
  const letterId = pickItem(letters);
  const answer = getPointNumber(letterId);
  const otherPoints = POINT_NUMBERS.filter(
    (number) => !ARTICULATION_POINTS[number].letterIds.includes(letterId),
  );
  const options = pickItems([answer, ...pickItems(otherPoints, OPTION_COUNT - 1)]);
  return { letterId, options, answer };
}

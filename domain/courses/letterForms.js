import { LETTER_CHARACTERS } from '../tajweed/alphabet.js';
import { MARKS } from '../tajweed/marks.js';

const { tatweel } = MARKS;
// These join to the letter before them, but never to the one after.
const NON_JOINING_LETTERS = ['alif', 'dal', 'dhal', 'ra', 'zay', 'waw'];
// Hamzah never joins. Inside a word it usually sits on an alif, a waw or a dotless ya.
const HAMZAH_FORMS = {
  alone: 'ء',
  start: 'أ',
  middle: `${tatweel}ئ${tatweel}`,
  end: `${tatweel}ؤ`,
};

/** Returns the letter's text `{ alone, start, middle, end }`, with a stroke where it joins. */
export function getLetterForms(letterId) {
  if (letterId === 'hamzah') return HAMZAH_FORMS;
  const alone = LETTER_CHARACTERS[letterId];
  const start = NON_JOINING_LETTERS.includes(letterId) ? alone : alone + tatweel;
  return { alone, start, middle: tatweel + start, end: tatweel + alone };
}

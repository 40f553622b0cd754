import { MARKS } from './marks.js';
import { getAppliedRule } from './rules.js';

/** Where two groups meet on one letter, the later one is shown. */
export const COLOR_GROUPS = [
  'silent',
  'heavy',
  'qalqalah',
  'ghunnah',
  'stopMadd',
  'longMadd',
  'longestMadd',
];

// Pause and prostration signs sit on a word's last letter, but are no part of it.
const SIGN_PATTERN = /[\u06d6-\u06db\u06e4]/;
const LETTER_MARKS = [MARKS.shaddah, MARKS.hamzahAbove, MARKS.hamzahBelow];

/** The rule of a tanwin colours the tanwin alone, since its letter is read as usual. */
function listColoredOffsets(wordText, { start, end }, isTanwinOnly) {
  const offsets = Array.from({ length: end - start }, (_, index) => start + index);
  return offsets.filter((offset) => {
    const isLetterPart = offset === start || LETTER_MARKS.includes(wordText[offset]);
    return !SIGN_PATTERN.test(wordText[offset]) && !(isTanwinOnly && isLetterPart);
  });
}

function listColoredLetters(span, defaultGroup) {
  const { colorGroup = defaultGroup } = getAppliedRule(span);
  if (!colorGroup) return [];
  const ownLetter = { colorGroup, letter: span.letter, isTanwinOnly: span.cause === 'tanwin' };
  // The hum of an idgham is held on the letter that receives the nun.
  return span.ruleId === 'idgham_ghunnah'
    ? [ownLetter, { colorGroup, letter: span.trigger }]
    : [ownLetter];
}

/**
 * Returns, for each of `words`, the colour group (or null) of each of its characters.
 * `defaultGroup`, if given, colours the rules that have no colour of their own.
 */
export function assignColorGroups(words, spans, defaultGroup) {
  const groupsByWord = words.map((wordText) => Array(wordText.length).fill(null));
  const getPriority = ({ colorGroup }) => COLOR_GROUPS.indexOf(colorGroup);
  const coloredLetters = spans
    .flatMap((span) => listColoredLetters(span, defaultGroup))
    .sort((first, second) => getPriority(first) - getPriority(second));
  for (const { colorGroup, letter, isTanwinOnly } of coloredLetters) {
    const wordIndex = letter.position - 1;
    for (const offset of listColoredOffsets(words[wordIndex], letter, isTanwinOnly)) {
      groupsByWord[wordIndex][offset] = colorGroup;
    }
  }
  return groupsByWord;
}

// Exercises on a real verse. Each of `verses` has its `words` and its Tajweed `spans`.
import { getAppliedRule, TAJWEED_RULES } from '../tajweed/rules.js';
import { listWrittenLetters } from '../tajweed/writtenLetters.js';
import { hasSign } from './readingSigns.js';

const MAX_ANSWER_WORD_COUNT = 3;
const MAX_BEGINNER_WORD_COUNT = 4;
const MADD_LENGTHS = [[2], [4, 5], [2, 4, 6], [6]];
// A small alif on a waw or an alif maqsurah, or a small mim in place of a tanwin's second stroke.
const AMBIGUOUS_SIGN_PATTERN = /[\u0648\u0649]\u0670|\u06e2|\u06ed/;

function hasAmbiguousSign({ text }) {
  return AMBIGUOUS_SIGN_PATTERN.test(text.uthmani);
}

/** The article also merges into a lam in words that have no `lam_shamsiyyah` span, as in 92:1:1. */
function hasDoubledLam({ text }) {
  return listWrittenLetters(text.uthmani).some(({ id, hasShaddah }) => id === 'lam' && hasShaddah);
}

/** Tries the verses in random order, until `createExercise` returns one. */
function createFromAnyVerse({ verses, pickItems }, createExercise) {
  for (const verse of pickItems(verses)) {
    const exercise = createExercise(verse);
    if (exercise) return { verse, ...exercise };
  }
  throw new RangeError('no verse in verses suits the exercise definition');
}

/** Returns null unless there is something to find, and something to leave out. */
function createSearch(verse, isAnswerWord, details) {
  const answerWordKeys = verse.words.filter(isAnswerWord).map((word) => word.wordKey);
  const { length } = answerWordKeys;
  const isFair = length > 0 && length <= MAX_ANSWER_WORD_COUNT && length < verse.words.length;
  return isFair ? { answerWordKeys, optionalWordKeys: [], ...details } : null;
}

/** A span of `ruleId` whose word has no part in any other of `spans`. */
function findSoleSpan(spans, ruleId) {
  const countSpansIn = (wordKey) =>
    spans.filter((span) => span.wordKey === wordKey || span.triggerWordKey === wordKey).length;
  return spans.find((span) => span.ruleId === ruleId && countSpansIn(span.wordKey) === 1);
}

/** `avoid` lists rules that a learner could fairly mistake for the one to find. */
export function createFindRule({ rules, avoid = [] }, context) {
  const ruleId = context.pickItem(rules);
  return createFromAnyVerse(context, (verse) => {
    if (verse.spans.some((span) => avoid.includes(span.ruleId))) return null;
    if (ruleId === 'lam_shamsiyyah' && verse.words.some(hasDoubledLam)) return null;
    const spans = verse.spans.filter((span) => span.ruleId === ruleId);
    const hasRule = (word) => spans.some((span) => span.wordKey === word.wordKey);
    // A rule between two words may be marked on both.
    const optionalWordKeys = spans.map((span) => span.triggerWordKey);
    return createSearch(verse, hasRule, { ruleId, spans, optionalWordKeys });
  });
}

export function createFindSign({ signs }, context) {
  const signId = context.pickItem(signs);
  return createFromAnyVerse(context, (verse) => {
    if (verse.words.length > MAX_BEGINNER_WORD_COUNT) return null;
    if (verse.words.some(hasAmbiguousSign)) return null;
    return createSearch(verse, (word) => hasSign(word.text.uthmani, signId), { signId });
  });
}

/** `rules` are the possible answers, and `options` the rules to choose from. */
export function createNameRule({ options, rules = options }, context) {
  const answer = context.pickItem(rules);
  return createFromAnyVerse(context, (verse) => {
    const optionSpans = verse.spans.filter(({ ruleId }) => options.includes(ruleId));
    const span = findSoleSpan(optionSpans, answer);
    return span && { span, options, answer };
  });
}

export function createCountMadd({ rules }, context) {
  const ruleId = context.pickItem(rules);
  return createFromAnyVerse(context, (verse) => {
    const maddSpans = verse.spans.filter((span) => TAJWEED_RULES[span.ruleId].family === 'madd');
    const span = findSoleSpan(maddSpans, ruleId);
    if (!span) return null;
    const { counts } = getAppliedRule(span);
    const answer = MADD_LENGTHS.find((option) => option.join() === counts.join());
    return { span, options: MADD_LENGTHS, answer };
  });
}

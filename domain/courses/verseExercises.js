// Exercises on a real verse. Each of `verses` has its `words` and its Tajweed `spans`.
import { getAppliedRule, TAJWEED_RULES } from '../tajweed/rules.js';
import { hasSign } from './readingSigns.js';

const MAX_ANSWER_WORD_COUNT = 3;
const MAX_BEGINNER_WORD_COUNT = 4;
const MADD_LENGTHS = [[2], [4, 5], [2, 4, 6], [6]];

/** A search needs something to find, and something to leave out. */
function isFairSearch({ verse, answerWordKeys }) {
  const { length } = answerWordKeys;
  return length > 0 && length <= MAX_ANSWER_WORD_COUNT && length < verse.words.length;
}

/** The spans that pass `isRelevant` and share their word with no other span that does. */
function listSoleSpans(verses, isRelevant) {
  return verses.flatMap((verse) => {
    const spans = verse.spans.filter(isRelevant);
    const isSole = (span) =>
      spans.every(
        (other) => other === span || ![other.wordKey, other.triggerWordKey].includes(span.wordKey),
      );
    return spans.filter(isSole).map((span) => ({ verse, span }));
  });
}

export function createFindRule({ rules, avoid = [] }, { verses, pickItem }) {
  const ruleId = pickItem(rules);
  const searches = verses
    .filter((verse) => !verse.spans.some((span) => avoid.includes(span.ruleId)))
    .map((verse) => {
      const spans = verse.spans.filter((span) => span.ruleId === ruleId);
      return {
        verse,
        spans,
        answerWordKeys: [...new Set(spans.map((span) => span.wordKey))],
        // A rule between two words may fairly be marked on both.
        optionalWordKeys: spans.map((span) => span.triggerWordKey),
      };
    });
  return { ruleId, ...pickItem(searches.filter(isFairSearch)) };
}

export function createFindSign({ signs }, { verses, pickItem }) {
  const signId = pickItem(signs);
  const searches = verses
    .filter((verse) => verse.words.length <= MAX_BEGINNER_WORD_COUNT)
    .map((verse) => ({
      verse,
      answerWordKeys: verse.words
        .filter((word) => hasSign(word.text.uthmani, signId))
        .map((word) => word.wordKey),
      optionalWordKeys: [],
    }));
  return { signId, ...pickItem(searches.filter(isFairSearch)) };
}

/** `rules` are the possible answers, and `options` the rules to choose from. */
export function createNameRule({ options, rules = options }, { verses, pickItem }) {
  const answer = pickItem(rules);
  const candidates = listSoleSpans(verses, (span) => options.includes(span.ruleId));
  return { ...pickItem(candidates.filter(({ span }) => span.ruleId === answer)), options, answer };
}

export function createCountMadd({ rules }, { verses, pickItem }) {
  const ruleId = pickItem(rules);
  const candidates = listSoleSpans(verses, (span) => TAJWEED_RULES[span.ruleId].family === 'madd');
  const { verse, span } = pickItem(candidates.filter((entry) => entry.span.ruleId === ruleId));
  const answer = MADD_LENGTHS.find(
    (counts) => counts.join() === getAppliedRule(span).counts.join(),
  );
  return { verse, span, options: MADD_LENGTHS, answer };
}

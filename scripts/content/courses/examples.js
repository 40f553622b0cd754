import { listLetterSigns } from '@rehal/domain/courses/readingSigns';
import { assignColorGroups } from '@rehal/domain/tajweed/colorGroups';
import { FOCUS_GROUP } from '@rehal/domain/tajweed/colorSegments';
import { findSpans } from '@rehal/domain/tajweed/findSpans';
import { getVerseKeyOfWord, parseWordKey } from '@rehal/domain/verseKeys';
import { listFocusGroups } from './exampleWords.js';

function findRuleFocus(verse, { word, rule }) {
  const spans = findSpans(verse).filter(
    ({ letter, ruleId }) => letter.wordKey === word && ruleId === rule,
  );
  const [span] = spans;
  if (!span) throw new Error(`the example ${word} does not have the rule ${rule}`);
  return {
    span: {
      ruleId: rule,
      cause: span.cause,
      letterId: span.letter.id,
      triggerLetterId: span.trigger?.id,
    },
    lastWordKey: span.trigger?.wordKey,
    groupsByWord: assignColorGroups(verse.words, spans, FOCUS_GROUP),
  };
}

function findSignFocus(verse, { sign }) {
  const groupsByWord = verse.words.map((wordText) => {
    const ranges = listLetterSigns(wordText)
      .filter(({ signIds }) => signIds.includes(sign))
      .map(({ start, syllableEnd }) => ({ start, end: syllableEnd }));
    return listFocusGroups(wordText, ranges);
  });
  return { groupsByWord };
}

/**
 * Returns a function that turns an example of a unit file into `{ words, passage, span, note }`.
 * Only the rule or sign that it illustrates is coloured.
 */
export function createExampleResolver(verses, createWord) {
  const versesByKey = new Map(verses.map((verse) => [verse.verseKey, verse]));

  function resolveVerse({ verse: verseKey, note }) {
    const verse = versesByKey.get(verseKey);
    const words = verse.words.map((_, index) => createWord(verse, index + 1));
    return { words, passage: { firstVerseKey: verseKey, lastVerseKey: verseKey }, note };
  }

  function resolveWords(example) {
    const verse = versesByKey.get(getVerseKeyOfWord(example.word));
    const focus = (example.rule ? findRuleFocus : findSignFocus)(verse, example);
    const firstWordKey = example.from ?? example.word;
    const lastWordKey = example.to ?? focus.lastWordKey ?? example.word;
    const words = focus.groupsByWord
      .map((colorGroups, index) => createWord(verse, index + 1, colorGroups))
      .slice(parseWordKey(firstWordKey).position - 1, parseWordKey(lastWordKey).position);
    // A rule is heard in the flow of the recitation, and a single word in a clip of its own.
    const isInFlow = example.rule || words.length > 1;
    const passage = isInFlow ? { firstWordKey, lastWordKey } : { wordKey: example.word };
    return { words, passage, span: focus.span, note: example.note };
  }

  return (example) => (example.verse ? resolveVerse(example) : resolveWords(example));
}

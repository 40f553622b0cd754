import {
  formatVerseKey,
  formatWordKey,
  getVerseKeyOfWord,
  parseVerseKey,
} from '@rehal/domain/verseKeys';
import { useContentQuery } from './useContentQuery';
import { QURAN_DATABASE } from './verses';

const SPANS_QUERY = `
  SELECT * FROM tajweed_spans
  WHERE (surah, verse) BETWEEN (?, ?) AND (?, ?) ORDER BY surah, verse, position, span_index`;

function createSpan(row) {
  return {
    verseKey: formatVerseKey(row),
    wordKey: formatWordKey(row),
    ruleId: row.rule_id,
    cause: row.cause,
    letterId: row.letter,
    triggerLetterId: row.trigger_letter,
    triggerWordKey:
      row.trigger_position && formatWordKey({ ...row, position: row.trigger_position }),
  };
}

/** Returns every occurrence of a rule in an inclusive range of verses, in reading order. */
export async function listSpans(database, { firstVerseKey, lastVerseKey = firstVerseKey }) {
  const bounds = [firstVerseKey, lastVerseKey]
    .map(parseVerseKey)
    .flatMap(({ surah, verse }) => [surah, verse]);
  return (await database.getRows(SPANS_QUERY, bounds)).map(createSpan);
}

async function listWordSpans(database, wordKey) {
  const spans = await listSpans(database, { firstVerseKey: getVerseKeyOfWord(wordKey) });
  const mergesIntoWord = (span) =>
    span.triggerWordKey === wordKey && span.ruleId.startsWith('idgham');
  return spans.filter((span) => span.wordKey === wordKey || mergesIntoWord(span));
}

/**
 * The spans of one word, after any idgham that carries the previous word into it. A `ruleId` can
 * occur more than once.
 */
export function useWordRulesQuery(wordKey) {
  return useContentQuery(QURAN_DATABASE, ['wordRules', wordKey], (database) =>
    listWordSpans(database, wordKey),
  );
}

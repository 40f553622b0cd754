import { normalizeSearchText } from '../textInput.js';

// The hamza and the small waw and ya differ between spellings of one word.
const OPTIONAL_LETTER_PATTERN = /[\u0621\u06e5\u06e6]/g;
// French joins an elided article or pronoun to the next word, as in "l'homme".
const ELISION_PATTERN = /(^|[\s([«"])(qu|[cdjlmnst])['\u2019]/gi;
const ARABIC_LETTER_PATTERN = /[\u0620-\u06ff]/;
const FREQUENT_PREFIX_PATTERN = /^[الومني]+(?=.{2})/;
const MIN_QUERY_LENGTH = 2;
const MATCH_RANKS = { wholePhrase: 0, partialPhrase: 1, separateTerms: 2 };

/** Returns the form in which queries and verses are compared. It is never displayed. */
export function normalizeVerseText(text) {
  return normalizeSearchText(
    text.replace(ELISION_PATTERN, '$1$2 ').replace(OPTIONAL_LETTER_PATTERN, ''),
  );
}

/** Returns a substring that every match contains, chosen to rule a verse out quickly. */
function getProbe(terms) {
  // A substring search stops at each occurrence of its first letter.
  const probes = terms.map((term) => term.replace(FREQUENT_PREFIX_PATTERN, ''));
  return probes.reduce((longest, probe) => (probe.length > longest.length ? probe : longest));
}

/** Returns null when `queryText` is too short. Terms hold only letters and digits. */
export function parseVerseQuery(queryText) {
  const text = normalizeVerseText(queryText);
  if (text.length < MIN_QUERY_LENGTH) return null;
  const terms = text.split(' ');
  const isArabicScript = ARABIC_LETTER_PATTERN.test(text);
  // Arabic attaches particles to a word, so there a term can start anywhere.
  const termStart = isArabicScript ? '' : '(?:^| )';
  const phrase = terms.join(isArabicScript ? ' ?' : ' ');
  return {
    isArabicScript,
    probe: getProbe(terms),
    termPatterns: terms.map((term) => new RegExp(termStart + term)),
    phrasePattern: new RegExp(termStart + phrase),
    wholePhrasePattern: new RegExp(`(?:^| )${phrase}(?= |$)`),
  };
}

/** Returns one of MATCH_RANKS, or null when `searchText` lacks a term. */
function rankMatch(query, searchText) {
  if (!query.termPatterns.every((pattern) => pattern.test(searchText))) return null;
  if (query.wholePhrasePattern.test(searchText)) return MATCH_RANKS.wholePhrase;
  if (query.phrasePattern.test(searchText)) return MATCH_RANKS.partialPhrase;
  return MATCH_RANKS.separateTerms;
}

/**
 * An edition is `{ isArabicScript, searchTexts }`, with one normalized text per verse. Returns
 * `{ verseIndex, edition }` once for each matching verse: the best matches first, then by the
 * order of `editions`, then in Quran order.
 */
export function searchVerses(query, editions) {
  const matchesByRank = Object.values(MATCH_RANKS).map(() => []);
  const matchedVerseIndexes = new Set();
  for (const edition of editions.filter(
    ({ isArabicScript }) => isArabicScript === query.isArabicScript,
  )) {
    edition.searchTexts.forEach((searchText, verseIndex) => {
      if (!searchText.includes(query.probe) || matchedVerseIndexes.has(verseIndex)) return;
      const rank = rankMatch(query, searchText);
      if (rank === null) return;
      matchedVerseIndexes.add(verseIndex);
      matchesByRank[rank].push({ verseIndex, edition });
    });
  }
  return matchesByRank.flat();
}

/** Returns the indexes of the normalized `words` that the phrase, or else any term, covers. */
export function findMatchingWordIndexes(query, words) {
  const text = words.join(' ');
  const phraseMatch = query.wholePhrasePattern.exec(text) ?? query.phrasePattern.exec(text);
  const indexes = [];
  let wordStart = 0;
  for (const [index, word] of words.entries()) {
    const wordEnd = wordStart + word.length;
    const isMatch = phraseMatch
      ? wordEnd > phraseMatch.index && wordStart < phraseMatch.index + phraseMatch[0].length
      : query.termPatterns.some((pattern) => pattern.test(word));
    if (isMatch) indexes.push(index);
    wordStart = wordEnd + 1;
  }
  return indexes;
}

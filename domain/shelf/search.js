import { normalizeSearchText } from '../textInput.js';

const ARABIC_LETTER_PATTERN = /^[\u0600-\u06ff]/;
// The definite article, where at least three letters follow it.
const ARABIC_ARTICLE_PATTERN = /^ال(?=.{3})/;
const EXCERPT_WORD_COUNT = 18;
const LEADING_WORD_COUNT = 4;

/** Every word follows a space, so a term that starts with a space matches the start of a word. */
export function createSearchText(text) {
  return ` ${normalizeSearchText(text)}`;
}

/**
 * Returns the substrings that a search text must contain. An Arabic term may match inside a word,
 * because conjunctions and prepositions are joined to its front. Any other term must start a word.
 */
export function createSearchTerms(query) {
  return normalizeSearchText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) =>
      ARABIC_LETTER_PATTERN.test(word) ? word.replace(ARABIC_ARTICLE_PATTERN, '') : ` ${word}`,
    );
}

/** Returns `{ text, isMatch }` for the words of `text` around its first match. */
export function createExcerpt(text, terms) {
  const words = text.split(/\s+/).map((word) => {
    const searchText = createSearchText(word);
    return { text: word, isMatch: terms.some((term) => searchText.includes(term)) };
  });
  const startIndex = Math.max(0, words.findIndex(({ isMatch }) => isMatch) - LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(startIndex > 0 ? [ellipsis] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? [ellipsis] : []),
  ];
}

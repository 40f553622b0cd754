import { mergeTokens } from './wordBoundaries.js';

const END_OF_VERSE = '\u06dd';

// Markers are counted, never parsed: this script numbers the verses of surah 1 differently.
function groupTokensByVerse(tokens) {
  const verses = [];
  let verseTokens = [];
  for (const token of tokens) {
    if (token.includes(END_OF_VERSE)) {
      verses.push({ tokens: verseTokens, marker: token });
      verseTokens = [];
    } else {
      verseTokens.push(token);
    }
  }
  return verses;
}

/** Returns `{ words, marker }` per verse, with the word positions of `uthmaniVerses`. */
export function parseIndoPakVerses(corpusJson, uthmaniVerses) {
  return groupTokensByVerse(JSON.parse(corpusJson).words).map(({ tokens, marker }, index) => {
    const { verseKey, words } = uthmaniVerses[index];
    return { words: tokens.length > words.length ? mergeTokens(tokens, verseKey) : tokens, marker };
  });
}

// Word positions follow the word-by-word data set, whose boundaries differ from the spacing of the
// text in seven verses. Token positions here are 1-based.

/** The token at this position and the next one are one word. */
export const MERGED_TOKEN_POSITIONS = { '2:181': 3, '8:6': 4, '13:37': 8, '37:130': 3 };

const SPLIT_TOKENS = {
  '15:7': { position: 1, codePointCount: 5 },
  '27:20': { position: 4, codePointCount: 3 },
  '36:22': { position: 1, codePointCount: 5 },
};

export function mergeTokens(tokens, verseKey) {
  const position = MERGED_TOKEN_POSITIONS[verseKey];
  if (!position) return tokens;
  return tokens.toSpliced(position - 1, 2, `${tokens[position - 1]} ${tokens[position]}`);
}

export function splitToken(tokens, verseKey) {
  if (!SPLIT_TOKENS[verseKey]) return tokens;
  const { position, codePointCount } = SPLIT_TOKENS[verseKey];
  const token = tokens[position - 1];
  const words = [token.slice(0, codePointCount), token.slice(codePointCount)];
  return tokens.toSpliced(position - 1, 1, ...words);
}

import { normalizeVerseText } from './verseSearch.js';

export const SURAH_WORD_PATTERN = /^(s(?:u|oo|ou)ra(?:h|te?)?|سوره|سورت) /;
const ARTICLE_PATTERN = /^(?:(?:a[dnrstz]|a[cdst][hsyz]|the|les?|la|l) |[ae]l ?|ال)/;
// English, French, Indonesian and South Asian spellings write one Arabic sound in several ways.
const SOUND_REPLACEMENTS = [
  [/ /g, ''],
  [/dj/g, 'j'],
  [/d[hlz]|zh?/g, 'd'],
  [/[cs]h|sy/g, 's'],
  [/kh|[cq]/g, 'k'],
  [/gh/g, 'g'],
  [/ee|y/g, 'i'],
  [/[ow]/g, 'u'],
  [/(.)\1+/g, '$1'],
  [/(.)e$/, '$1'],
  [/e/g, 'i'],
  [/ah$/, 'a'],
];
const MIN_INFIX_LENGTH = 3;
const MIN_SKELETON_LENGTH = 2;

function getSoundKey(text) {
  return SOUND_REPLACEMENTS.reduce((key, [pattern, sound]) => key.replace(pattern, sound), text);
}

/** "th" stands for tha, which others write "s" or "ts", and in Indonesian for emphatic ta. */
function getConsonantSkeleton(soundKey) {
  return soundKey
    .replace(/at$/, '')
    .replace(/(t[hs]?|s)+/g, 's')
    .replace(/[aiuا]/g, '');
}

/** Returns the sound keys of `name` with and without its article. */
export function listNameKeys(name) {
  const text = normalizeVerseText(name).replace(SURAH_WORD_PATTERN, '');
  return [...new Set([text, text.replace(ARTICLE_PATTERN, '')])].filter(Boolean).map(getSoundKey);
}

function hasSameSkeleton(nameKey, queryKey) {
  const skeleton = getConsonantSkeleton(queryKey);
  return skeleton.length >= MIN_SKELETON_LENGTH && skeleton === getConsonantSkeleton(nameKey);
}

// From the closest kind of match to the loosest.
const MATCH_TESTS = [
  (nameKey, queryKey) => nameKey === queryKey,
  (nameKey, queryKey) => nameKey.startsWith(queryKey),
  (nameKey, queryKey) => queryKey.length >= MIN_INFIX_LENGTH && nameKey.includes(queryKey),
  hasSameSkeleton,
];

/** `surahNames` is a list of `{ surah, nameKey }`. Returns the numbers of the closest surahs. */
export function searchSurahNames(queryText, surahNames) {
  const queryKeys = listNameKeys(queryText);
  for (const isMatch of MATCH_TESTS) {
    const matches = surahNames.filter(({ nameKey }) =>
      queryKeys.some((queryKey) => isMatch(nameKey, queryKey)),
    );
    if (matches.length > 0) return [...new Set(matches.map(({ surah }) => surah))];
  }
  return [];
}

// Transliterates a fully vowelled Uthmani word as it is pronounced, with its case ending.
import { parseWordKey } from '@rehal/domain/verseKeys';

// prettier-ignore
const CONSONANTS = {
  ء: 'ʾ', أ: 'ʾ', إ: 'ʾ', ؤ: 'ʾ', ئ: 'ʾ', ب: 'b', ت: 't', ة: 't', ث: 'th', ج: 'j', ح: 'ḥ', خ: 'kh',
  د: 'd', ذ: 'dh', ر: 'r', ز: 'z', س: 's', ش: 'sh', ص: 'ṣ', ض: 'ḍ', ط: 'ṭ', ظ: 'ẓ', ع: 'ʿ', غ: 'gh',
  ف: 'f', ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h', و: 'w', ي: 'y', ى: 'y',
  // The small waw and the two small yas.
  '\u06e5': 'w', '\u06e6': 'y', '\u06e7': 'y',
};
// The letters that open 29 surahs have no vowels, and are read by name.
// prettier-ignore
const LETTER_NAMES = {
  ا: 'alif', ح: 'ḥā', ر: 'rā', س: 'sīn', ص: 'ṣād', ط: 'ṭā', ع: 'ʿayn', ق: 'qāf', ك: 'kāf', ل: 'lām',
  م: 'mīm', ن: 'nūn', ه: 'hā', ي: 'yā',
};
// Each tanwin has a stacked and an open form.
// prettier-ignore
const VOWELS = {
  '\u064e': 'a', '\u064f': 'u', '\u0650': 'i',
  '\u064b': 'an', '\u0657': 'an', '\u064c': 'un', '\u065e': 'un', '\u064d': 'in', '\u0656': 'in',
  // The imalah of 11:41.
  '\u06ea': 'ē',
};
const LONG_VOWELS = { a: 'ā', u: 'ū', i: 'ī' };
const LENGTHENING_LETTERS = { a: 'اى', u: 'و\u06e5', i: 'يى\u06e6\u06e7' };

const ALIF_WASL = 'ٱ';
const LAM = 'ل';
const SHADDAH = '\u0651';
const MADDAH = '\u0653';
const DAGGER_ALIF = '\u0670';
const SUKUN = '\u06e1';
const SMALL_SIN = '\u06dc';
const SMALL_NUN = '\u06e8';
const HAMZA_MARK_PATTERN = /[\u0654\u0655]/;
const SILENCE_MARK_PATTERN = /[\u0652\u06e0]/;
// A small mim after a vowel stands for the second stroke of a tanwin.
const SMALL_MIM_PATTERN = /[\u06e2\u06ed]/;
// The small high ya is encoded as a mark, but takes vowels as a letter does.
const LETTER_PATTERN = /([\p{L}\u06e7])((?:(?!\u06e7)\p{M})*)/gu;
// The long vowel in the name of Allah is not written.
const DIVINE_NAME_PATTERN = /(l-l|lill)a(?=h[aiu](mma)?$)/;
// Alif wasl is "u" before a "u", except where that vowel is not part of the stem.
const IRREGULAR_WASL_PATTERN = /^(smu|bnu|mruʾ|bnū|mshū|qḍū|ʾtū)/;
// In Hafs these words are not pronounced as their letters and marks suggest.
const IRREGULAR_WORDS = {
  '17:7:12': 'liyasūʾū',
  '41:44:9': 'aʾaʿjamiyyun',
  '49:11:30': 'l-ismu',
  '52:37:7': 'l-muṣayṭirūna',
};

function parseLetters(text) {
  return [...text.matchAll(LETTER_PATTERN)].map(([, base, marks]) => {
    const vowel = VOWELS[[...marks].find((mark) => mark in VOWELS)] ?? '';
    const hasTanwinMim = vowel.length === 1 && SMALL_MIM_PATTERN.test(marks);
    return {
      base,
      marks,
      vowel: hasTanwinMim ? `${vowel}n` : vowel,
      isDoubled: marks.includes(SHADDAH),
    };
  });
}

function getConsonant({ base, marks }) {
  if (HAMZA_MARK_PATTERN.test(marks)) return 'ʾ';
  if (marks.includes(SMALL_NUN)) return 'n';
  if (base === 'ص' && marks.includes(SMALL_SIN)) return 's';
  return CONSONANTS[base] ?? '';
}

/** The article's lam follows alif wasl, which the prefixes li- and la- replace. */
function isArticle(letters, index, precedingText) {
  const { base, vowel } = letters[index];
  if (base !== LAM || vowel || index === 0 || index === letters.length - 1) return false;
  // The article assimilates to ta, so a lam that is pronounced before ta belongs to a verb.
  if (letters[index + 1].base === 'ت' && !letters[index + 1].isDoubled) return false;
  return letters[index - 1].base === ALIF_WASL || /^(ʾā|(wa|fa)?l[ia])$/.test(precedingText);
}

function lengthenLastVowel(text) {
  return text.replace(/[aui]$/, (vowel) => LONG_VOWELS[vowel]);
}

/** Returns `text` with the sound of `letters[index]` added. */
function appendLetter(text, letter, index, letters) {
  const { base, marks, vowel, isDoubled } = letter;
  const nextLetter = letters[index + 1];
  const consonant = getConsonant(letter);
  if (SILENCE_MARK_PATTERN.test(marks)) return text;
  if (isArticle(letters, index, text)) {
    return `${text}${nextLetter.isDoubled ? getConsonant(nextLetter) : consonant}-`;
  }

  if (vowel) {
    const syllable = consonant + vowel;
    const sound = marks.includes(DAGGER_ALIF) ? lengthenLastVowel(syllable) : syllable;
    // A shaddah on the first letter joins it to the previous word.
    if (!isDoubled || index === 0 || text.endsWith('-')) return text + sound;
    const containsArticle = base === LAM && letters[index - 1].base === ALIF_WASL;
    return text + consonant + (containsArticle ? '-' : '') + sound;
  }

  if (marks.includes(SUKUN)) return text + consonant;
  if (consonant === 'ʾ') return text + consonant + (marks.includes(MADDAH) ? 'ā' : '');
  if (marks.includes(DAGGER_ALIF) || LENGTHENING_LETTERS[text.at(-1)]?.includes(base)) {
    return lengthenLastVowel(text);
  }
  return base === 'ى' || nextLetter?.isDoubled ? text : text + consonant;
}

/** Gives a word that starts with alif wasl its first vowel. Inside a verse the article has none. */
function addOpeningVowel(text, isVerseStart) {
  if (/^[^aiuāīū]+-/.test(text)) return isVerseStart ? `a${text}` : text;
  const vowel = /^[^aiāī]+[uū]/.test(text) && !IRREGULAR_WASL_PATTERN.test(text) ? 'u' : 'i';
  return text.startsWith('ʾ') ? LONG_VOWELS[vowel] + text.slice(1) : vowel + text;
}

export function transliterateWord(uthmaniText, wordKey) {
  if (wordKey in IRREGULAR_WORDS) return IRREGULAR_WORDS[wordKey];
  const isVerseStart = parseWordKey(wordKey).position === 1;
  const parts = uthmaniText.split(' ').map((part) => {
    const letters = parseLetters(part);
    if (!letters.some(({ vowel }) => vowel)) {
      return letters.map(({ base }) => LETTER_NAMES[base]).join('-');
    }
    const text = letters.reduce(appendLetter, '').replace(DIVINE_NAME_PATTERN, '$1ā');
    return letters[0].base === ALIF_WASL
      ? addOpeningVowel(text, isVerseStart)
      : text.replace(/^ʾ/, '');
  });
  return parts.join(' ');
}

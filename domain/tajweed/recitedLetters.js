// Turns the spelling of a verse into what is recited when it is read in one breath, from a fresh
// start to a stop at its end.
import { formatWordKey } from '../verseKeys.js';
import { SAD_READ_AS_SIN_WORD_KEYS, UNWRITTEN_WAW_WORD_KEY } from './exceptions.js';
import { isInSameWord, isMaddLetter } from './letterStates.js';
import { isOpeningWord, spellLetterName } from './openingLetters.js';
import { listWrittenLetters } from './writtenLetters.js';

function createUnwrittenLetter(id, { wordKey, position, start, end }) {
  return { id, wordKey, position, start, end, vowel: null, isUnwritten: true };
}

/** The doubled lam of "Allah", "lillah" or "Allahumma". */
function isLamOfAllah(letters, index) {
  const [lam, ha, suffix] = letters.slice(index);
  const isNameEnd = !suffix || (suffix.id === 'mim' && suffix.hasShaddah);
  const followsLam = letters[index - 1]?.id === 'lam';
  return followsLam && lam.id === 'lam' && lam.hasShaddah && ha?.id === 'ha' && isNameEnd;
}

function listWordLetters(wordText, location) {
  const wordKey = formatWordKey(location);
  const { position } = location;
  const letters = listWrittenLetters(wordText).map((letter) =>
    Object.assign(letter, { wordKey, position }),
  );
  if (isOpeningWord(letters)) return letters.flatMap(spellLetterName);
  return letters.flatMap((letter, index) => {
    if (isLamOfAllah(letters, index)) {
      return [{ ...letter, isLamOfAllah: true }, createUnwrittenLetter('alif', letter)];
    }
    if (letter.id === 'sin' && wordKey === UNWRITTEN_WAW_WORD_KEY) {
      return [letter, createUnwrittenLetter('waw', letter)];
    }
    if (letter.id === 'sad' && SAD_READ_AS_SIN_WORD_KEYS.includes(wordKey)) {
      return [{ ...letter, id: 'sin' }];
    }
    return [letter];
  });
}

/** Sets `previous` and `next` on the letters that are not silent, and returns those letters. */
function linkSoundedLetters(letters) {
  const soundedLetters = letters.filter((letter) => !letter.silenceCause);
  soundedLetters.forEach((letter, index) => {
    letter.previous = soundedLetters[index - 1];
    letter.next = soundedLetters[index + 1];
  });
  return soundedLetters;
}

function findSpellingSilence(letter) {
  const { id, vowel, previous, next } = letter;
  if (letter.hasRoundZero) return 'never_read';
  if (!next) return letter.isSmall && previous.id === 'ha' ? 'pronoun_at_stop' : null;
  if (letter.hasOvalZero) return 'read_at_stop';
  if (id === 'alif' && previous.hasTanwin) return 'tanwin_alif';
  if (id === 'waw' && !vowel && next.id === 'alif' && next.isSmall) return 'seat';
  if (id === 'alif' && next.id === 'hamzah' && next.hasSukun) return 'seat';
  return null;
}

/** Two letters without a vowel cannot meet across words, so the long vowel is shortened. */
function findJoiningSilence(letter) {
  return letter.next?.id === 'wasl' && isMaddLetter(letter) ? 'before_wasl' : null;
}

function markSilentLetters(letters, findSilenceCause) {
  for (const letter of linkSoundedLetters(letters)) letter.silenceCause = findSilenceCause(letter);
}

/** Fathah for the article. Otherwise dammah when the third letter has it, and else kasrah. */
function getStartingVowel([, second, third]) {
  if (second.id === 'lam') return 'fathah';
  const thirdVowel = second.hasShaddah ? second.vowel : third.vowel;
  return thirdVowel === 'dammah' ? 'dammah' : 'kasrah';
}

function applyStart(letters) {
  const [first] = letters;
  // A shaddah there shows a merge with the previous verse, which the stop has cancelled.
  first.hasShaddah = false;
  if (first.id === 'wasl') first.vowel = getStartingVowel(letters);
}

/** A stop turns a fathatan into a long alif, and drops any other final vowel. */
function applyStop(letters) {
  const last = linkSoundedLetters(letters).at(-1);
  if (last.hasTanwin && last.vowel === 'fathah' && !last.isTaMarbutah) {
    last.hasTanwin = false;
    letters.push({ ...createUnwrittenLetter('alif', last), replacesTanwin: true });
  } else if (isInSameWord(last, last.previous) && last.previous.hasTanwin) {
    last.previous.hasTanwin = false;
    last.replacesTanwin = true;
  } else if (last.vowel) {
    Object.assign(last, { vowel: null, hasTanwin: false, isStoppedOn: true });
  }
}

/**
 * Returns the letters of writtenLetters.js for a whole verse, each with its `wordKey` and word
 * `position`. A letter either has a `silenceCause` or is linked to its `previous` and `next`.
 */
export function listRecitedLetters({ surah, verse, words }) {
  const letters = words.flatMap((wordText, index) =>
    listWordLetters(wordText, { surah, verse, position: index + 1 }),
  );
  applyStart(letters);
  markSilentLetters(letters, findSpellingSilence);
  markSilentLetters(letters, findJoiningSilence);
  applyStop(letters);
  linkSoundedLetters(letters);
  return letters;
}

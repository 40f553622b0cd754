// Chooses the Quran word in which each letter, and each practice syllable, is heard.
import { listLetterSigns, NO_SIGN } from '@rehal/domain/courses/readingSigns';
import { LETTER_CHARACTERS } from '@rehal/domain/tajweed/alphabet';
import { listFocusGroups } from './exampleWords.js';

// Every server has word clips for these surahs, and a recitation of juz 30.
const WORD_CLIP_SURAHS = [1, 108, 109, 110, 111, 112, 113, 114];
const FIRST_SURAH_OF_JUZ_30 = 78;
// An alif maqsurah, a maddah or a pause sign, none of which a beginner has met.
const ADVANCED_SPELLING_PATTERN = /\u0649|\u0653|[\u06d6-\u06db]/;
// In letters of word length: a word is passed over for any other that costs less in total.
const COSTS = { extraSign: 100, noStarterAudio: 50, noWordClip: 30, notFirstLetter: 4 };

function isClearlyHeard(letter, { letters, wordText, isVerseEnd }) {
  // A leading shaddah belongs to the previous word, and a stop changes a verse's last sound.
  if (letters[0].hasShaddah || (isVerseEnd && letters.slice(-2).includes(letter))) return false;
  if (letter.isTaMarbutah || ADVANCED_SPELLING_PATTERN.test(wordText)) return false;
  if (letter.id !== 'alif') return letter.signIds.length > 0;
  const isFullSize = wordText[letter.start] === LETTER_CHARACTERS.alif;
  return isFullSize && letters[letters.indexOf(letter) - 1]?.signIds.includes('longAlif');
}

function getAudioCost(surah) {
  if (WORD_CLIP_SURAHS.includes(surah)) return 0;
  return surah >= FIRST_SURAH_OF_JUZ_30 ? COSTS.noWordClip : COSTS.noStarterAudio;
}

function* listCandidates(verse, position) {
  const wordText = verse.words[position - 1];
  const letters = listLetterSigns(wordText);
  const context = { letters, wordText, isVerseEnd: position === verse.words.length };
  for (const letter of letters.filter((candidate) => isClearlyHeard(candidate, context))) {
    const { id: letterId, start, end, syllableEnd, signIds } = letter;
    const cost =
      letters.length + getAudioCost(verse.surah) + (start > 0 ? COSTS.notFirstLetter : 0);
    yield { signId: NO_SIGN, letterId, range: { start, end }, cost: cost + signIds.length };
    for (const signId of signIds) {
      const range = { start, end: syllableEnd };
      yield { signId, letterId, range, cost: cost + signIds.length * COSTS.extraSign };
    }
  }
}

/** Returns `{ signId, letterId, word }` for each pairing that the Quran has. */
export function listSampleWords(verses, createWord) {
  const bestCandidates = new Map();
  for (const verse of verses) {
    for (let position = 1; position <= verse.words.length; position += 1) {
      for (const candidate of listCandidates(verse, position)) {
        const key = `${candidate.signId}/${candidate.letterId}`;
        if (candidate.cost < (bestCandidates.get(key)?.cost ?? Infinity)) {
          bestCandidates.set(key, { ...candidate, verse, position });
        }
      }
    }
  }
  return [...bestCandidates.values()].map(({ signId, letterId, range, verse, position }) => {
    const colorGroups = listFocusGroups(verse.words[position - 1], [range]);
    return { signId, letterId, word: createWord(verse, position, colorGroups) };
  });
}

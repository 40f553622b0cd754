// A generated recitation of any surah: one tone per word, rising in pitch through each verse.
import { SECOND_MS } from '@rehal/domain/time';
import { readUthmaniVerses } from '../../scripts/content/quran/uthmaniText.js';
import { createWavFile, getWavSize, SAMPLE_RATE_HZ, SILENT_SAMPLE } from './wavFile.js';

export const TEST_TONES_RECITER = {
  id: 'test_tones',
  name: 'Test tones',
  nameArabic: 'نغمات تجريبية',
};

const WORD_DURATION_MS = 400;
const VERSE_GAP_MS = 200;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / SECOND_MS;
const AMPLITUDE = 30;
const FREQUENCIES_HZ = [300, 340, 380, 420, 460, 500];

/** The volume rises and falls, so that adjacent tones are distinct and do not click. */
function createTone(frequencyHz) {
  const sampleCount = WORD_DURATION_MS * SAMPLES_PER_MS;
  return Uint8Array.from({ length: sampleCount }, (_, index) => {
    const envelope = Math.sin((Math.PI * index) / sampleCount);
    const wave = Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
    return SILENT_SAMPLE + Math.round(AMPLITUDE * envelope * wave);
  });
}

let verses;

/** Returns `[[verse, position, startMs, endMs]]`. */
export function createToneTimings(surah) {
  verses ??= readUthmaniVerses();
  const timings = [];
  let startMs = 0;
  for (const { verse, words } of verses.filter((entry) => entry.surah === surah)) {
    startMs += VERSE_GAP_MS;
    for (const index of words.keys()) {
      timings.push([verse, index + 1, startMs, startMs + WORD_DURATION_MS]);
      startMs += WORD_DURATION_MS;
    }
  }
  return timings;
}

function countSamples(timings) {
  const [, , , endMs] = timings.at(-1);
  return endMs * SAMPLES_PER_MS;
}

export function getToneFileSize(timings) {
  return getWavSize(countSamples(timings));
}

export function createToneFile(timings) {
  const tones = FREQUENCIES_HZ.map(createTone);
  const samples = Buffer.alloc(countSamples(timings), SILENT_SAMPLE);
  for (const [, position, startMs] of timings) {
    samples.set(tones[(position - 1) % tones.length], startMs * SAMPLES_PER_MS);
  }
  return createWavFile(samples);
}

// The layout of the audio library. Every path below is relative to the library directory.
import path from 'node:path';

export const RECITERS_PATH = 'reciters';
export const WORDS_PATH = 'words';
const NUMBER_LENGTH = 3;

export function getLibraryDirectory(dataDirectory) {
  return path.join(dataDirectory, 'audio');
}

export function padNumber(number) {
  return String(number).padStart(NUMBER_LENGTH, '0');
}

export function getReciterProfilePath(reciterId) {
  return `${RECITERS_PATH}/${reciterId}/reciter.json`;
}

export function getRecordingPath({ reciterId, surah }) {
  return `${RECITERS_PATH}/${reciterId}/${padNumber(surah)}.mp3`;
}

export function getTimingsPath({ reciterId, surah }) {
  return `${RECITERS_PATH}/${reciterId}/${padNumber(surah)}.json`;
}

export function getWordClipPath({ surah, verse, position }) {
  return `${WORDS_PATH}/${padNumber(surah)}/${padNumber(verse)}_${padNumber(position)}.mp3`;
}

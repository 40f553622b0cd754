import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { RECITER_ID_PATTERN } from '@rehal/domain/schemas/audio';
import { SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { ApiError } from '../../errors.js';
import {
  getLibraryDirectory,
  getReciterProfilePath,
  getRecordingPath,
  getTimingsPath,
  padNumber,
  RECITERS_PATH,
  WORDS_PATH,
} from './libraryPaths.js';

const ABSENT_PATH_CODES = ['ENOENT', 'ENOTDIR'];

/** Returns `readPath(absolutePath)`, or null when the library has no such path. */
async function readLibraryPath({ settings }, relativePath, readPath) {
  try {
    return await readPath(path.join(getLibraryDirectory(settings.dataDirectory), relativePath));
  } catch (error) {
    if (ABSENT_PATH_CODES.includes(error.code)) return null;
    throw error;
  }
}

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function listDirectory(context, relativePath) {
  return (await readLibraryPath(context, relativePath, readdir)) ?? [];
}

/** A recording without timings is left out, because no verse can be located in it. */
async function findSurahEntry(context, key) {
  const recording = await readLibraryPath(context, getRecordingPath(key), stat);
  const timings = recording && (await readLibraryPath(context, getTimingsPath(key), stat));
  return timings && { surah: key.surah, sizeBytes: recording.size };
}

async function findReciter(context, reciterId) {
  const profile = await readLibraryPath(context, getReciterProfilePath(reciterId), readJson);
  const entries = await Promise.all(
    SURAH_NUMBERS.map((surah) => findSurahEntry(context, { reciterId, surah })),
  );
  const surahs = entries.filter(Boolean);
  if (!profile || surahs.length === 0) return null;
  const { name, nameArabic = name } = profile;
  return { id: reciterId, name, nameArabic, surahs };
}

export async function scanCatalog(context) {
  const directoryNames = await listDirectory(context, RECITERS_PATH);
  const reciterIds = directoryNames.filter((name) => RECITER_ID_PATTERN.test(name));
  const reciters = await Promise.all(reciterIds.map((id) => findReciter(context, id)));
  const wordDirectoryNames = await listDirectory(context, WORDS_PATH);
  return {
    reciters: reciters
      .filter(Boolean)
      .sort((first, second) => second.surahs.length - first.surahs.length),
    wordClipSurahs: SURAH_NUMBERS.filter((surah) => wordDirectoryNames.includes(padNumber(surah))),
  };
}

/** `key` is `{ reciterId, surah }`. */
export async function readRecitation(context, key) {
  const [recording, timings] = await Promise.all([
    readLibraryPath(context, getRecordingPath(key), stat),
    readLibraryPath(context, getTimingsPath(key), readJson),
  ]);
  if (!recording || !timings) {
    const message = `reciter ${key.reciterId} has no recitation of surah ${key.surah}`;
    throw new ApiError(404, 'recitation_missing', message);
  }
  return { ...key, sizeBytes: recording.size, timings };
}

// A small audio library, built from the pinned recordings and word clips.
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseWordKey } from '@rehal/domain/verseKeys';
import { getRecordingPath, getWordClipPath } from '../../../server/services/audio/libraryPaths.js';
import { installReciter, RECITERS, writeLibraryFile } from '../../audio/reciters.js';
import { CACHE_DIRECTORY } from '../../paths.js';
import { listSources } from '../sources.js';

export const STARTER_AUDIO_DIRECTORY = path.join(CACHE_DIRECTORY, 'starter-audio');

export const inputPaths = ['scripts/audio', 'server/services/audio/libraryPaths.js'];
export const outputPaths = [STARTER_AUDIO_DIRECTORY];

/** Stops at the first unavailable file, so that an offline build reports one per group. */
async function copySources(sources, getPath, readSource) {
  for (const source of sources) {
    const contents = await readSource(source);
    if (!contents) return;
    await writeLibraryFile(STARTER_AUDIO_DIRECTORY, getPath(source), contents);
  }
}

export async function buildTarget({ readSource }) {
  const libraryDirectory = STARTER_AUDIO_DIRECTORY;
  await rm(libraryDirectory, { recursive: true, force: true });
  await mkdir(libraryDirectory, { recursive: true });

  for (const reciter of RECITERS) {
    const recordings = listSources('surah_audio').filter(
      ({ reciterId }) => reciterId === reciter.id,
    );
    if (recordings.length === 0) continue;
    const surahs = recordings.map(({ surah }) => surah);
    const isInstalled = await installReciter(reciter, { libraryDirectory, surahs, readSource });
    if (isInstalled) await copySources(recordings, getRecordingPath, readSource);
  }

  const getClipPath = ({ wordKey }) => getWordClipPath(parseWordKey(wordKey));
  await copySources(listSources('word_audio'), getClipPath, readSource);
}

import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { recitationKeySchema } from '@rehal/domain/schemas/audio';
import { SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { parseInput } from '@rehal/server/parseInput.js';
import { scanCatalog } from '@rehal/server/services/audio/library.js';
import { Router } from 'express';
import {
  createToneFile,
  createToneTimings,
  getToneFileSize,
  TEST_TONES_RECITER,
} from './testTones.js';

const RECITATIONS_URL = `/api/audio/recitations/${TEST_TONES_RECITER.id}`;

function parseKey({ params }) {
  return parseInput(recitationKeySchema, { ...params, reciterId: TEST_TONES_RECITER.id });
}

let surahEntries;

function listSurahEntries() {
  surahEntries ??= SURAH_NUMBERS.map((surah) => ({
    surah,
    sizeBytes: getToneFileSize(createToneTimings(surah)),
  }));
  return surahEntries;
}

/** Adds the reciter "Test tones" to the audio API. Mount it before the production app. */
export function createTestTonesRouter(context) {
  const router = Router();
  const root = path.join(context.settings.dataDirectory, 'test-tones');

  router.get('/api/audio/catalog', async (request, response) => {
    const catalog = await scanCatalog(context);
    const reciter = { ...TEST_TONES_RECITER, surahs: listSurahEntries() };
    response.json({ ...catalog, reciters: [...catalog.reciters, reciter] });
  });

  // The app streams from the .mp3 route, and names a download after `audioUrl`.
  router.get(
    [`${RECITATIONS_URL}/:surah.mp3`, `${RECITATIONS_URL}/:surah.wav`],
    (request, response) => {
      const { surah } = parseKey(request);
      const fileName = `${surah}.wav`;
      if (!existsSync(path.join(root, fileName))) {
        // Synchronous, so that a concurrent Range request never reads a partial file.
        mkdirSync(root, { recursive: true });
        writeFileSync(path.join(root, fileName), createToneFile(createToneTimings(surah)));
      }
      response.sendFile(fileName, { root });
    },
  );

  router.get(`${RECITATIONS_URL}/:surah`, (request, response) => {
    const key = parseKey(request);
    const timings = createToneTimings(key.surah);
    const audioUrl = `${RECITATIONS_URL}/${key.surah}.wav`;
    const sizeBytes = getToneFileSize(timings);
    response.json({ recitation: { ...key, audioUrl, sizeBytes, timings } });
  });

  return router;
}

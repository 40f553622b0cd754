import { recitationKeySchema, wordClipSchema } from '@rehal/domain/schemas/audio';
import { DAY_MS, SECOND_MS } from '@rehal/domain/time';
import { formatWordKey, parseWordKey } from '@rehal/domain/verseKeys';
import { Router } from 'express';
import { parseInput } from '../../parseInput.js';
import { createCatalogReader } from '../../services/audio/catalogCache.js';
import { readRecitation } from '../../services/audio/library.js';
import {
  getLibraryDirectory,
  getRecordingPath,
  getWordClipPath,
} from '../../services/audio/libraryPaths.js';

const FILE_HEADERS = { 'Cache-Control': `public, max-age=${DAY_MS / SECOND_MS}` };

export function createAudioRouter(context) {
  const router = Router();
  const readCatalog = createCatalogReader(context);
  const root = getLibraryDirectory(context.settings.dataDirectory);
  const fileOptions = { root, headers: FILE_HEADERS };

  router.get('/audio/catalog', async (request, response) => {
    response.json(await readCatalog());
  });

  router.get('/audio/recitations/:reciterId/:surah.mp3', (request, response) => {
    const key = parseInput(recitationKeySchema, request.params);
    response.sendFile(getRecordingPath(key), fileOptions);
  });

  router.get('/audio/recitations/:reciterId/:surah', async (request, response) => {
    const key = parseInput(recitationKeySchema, request.params);
    const audioUrl = `/api/audio/recitations/${key.reciterId}/${key.surah}.mp3`;
    response.json({ recitation: { audioUrl, ...(await readRecitation(context, key)) } });
  });

  router.get('/audio/words/:surah/:verse/:position.mp3', (request, response) => {
    const { wordKey } = parseInput(wordClipSchema, { wordKey: formatWordKey(request.params) });
    response.sendFile(getWordClipPath(parseWordKey(wordKey)), fileOptions);
  });

  return router;
}

import '../../../src/i18n';
import { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../../../src/api/client';
import { audio } from '../../../src/services/audio';
import { files } from '../../../src/services/files';
import { interruptAudio } from '../../../src/store/listen/audioFocus';
import { useCatalogStore, useDownloadStore } from '../../../src/store/listen/library';
import { useListenSettingsStore } from '../../../src/store/listen/listenSettings';
import { usePlaybackStore } from '../../../src/store/listen/playback';
import { useTransferStore } from '../../../src/store/listen/transfers';
import { usePlayerStore } from '../../../src/store/player';
import { usePreferencesStore } from '../../../src/store/preferences';
import { useRecordStore } from '../../../src/store/records';
import { useToastStore } from '../../../src/store/toast';
import { resetNativeAudio } from '../../fakes/fakeExpoAudio';
import { createRecitation } from '../../support/playbackSimulator';
import { createFakeServices } from './fakeServices';

jest.mock('expo-audio', () => require('../../fakes/fakeExpoAudio'));
jest.mock('expo-crypto', () => require('node:crypto'));

const STORES = [
  useCatalogStore,
  useDownloadStore,
  useListenSettingsStore,
  usePlaybackStore,
  usePlayerStore,
  usePreferencesStore,
  useRecordStore,
  useToastStore,
  useTransferStore,
];

function createReciter(id, name, surahs) {
  return { id, name, nameArabic: name, surahs: surahs.map((surah) => ({ surah, sizeBytes: 1 })) };
}

export const ALAFASY = createReciter('mishary_alafasi', 'Mishary Alafasy', [23, 25, 112, 113]);
export const HUSARY = createReciter('husary', 'Al-Husary', [112, 114]);
const CATALOG = { reciters: [ALAFASY, HUSARY], wordClipSurahs: [112] };

async function answerRequest(url) {
  if (url.endsWith('/catalog')) return Response.json(CATALOG);
  const [reciterId, surahText] = url.split('/').slice(-2);
  const { surahs } = CATALOG.reciters.find(({ id }) => id === reciterId);
  if (!surahs.some(({ surah }) => surah === Number(surahText))) {
    return Response.json({ error: { code: 'recitation_missing' } }, { status: 404 });
  }
  const audioUrl = `${new URL(url).pathname}.mp3`;
  // expo-file-system's mock "downloads" the text "mock:" and the URL.
  const sizeBytes = `mock:${url}.mp3`.length;
  return Response.json({
    recitation: { ...createRecitation(Number(surahText)), audioUrl, sizeBytes },
  });
}

/**
 * Resets the audio state and returns the services, on the fake expo-audio, with a `queryClient`.
 * The timings are those of the playback simulator.
 */
export function createAudioContext() {
  // No test advances these timers, which Android suspends in the background.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  interruptAudio();
  resetNativeAudio();
  files.removeDirectory('recitations');
  for (const store of STORES) store.setState(store.getInitialState());
  global.fetch = jest.fn(answerRequest);

  const network = { isOnline: jest.fn().mockResolvedValue(true) };
  const services = createFakeServices({ audio, files, network });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return { ...services, api: createApiClient(services), queryClient };
}

export function getToastMessage() {
  return useToastStore.getState().toast?.message;
}

import { File } from 'expo-file-system';
import { createDownloadQueue } from '../../../src/audio/downloadQueue';
import { useDownloadStore } from '../../../src/store/listen/library';
import { useTransferStore } from '../../../src/store/listen/transfers';
import { loadDeviceStores } from '../../../src/store/persistence';
import { ALAFASY, createAudioContext } from '../support/audioContext';

const ITEM = { reciter: ALAFASY, surah: 112 };
let context;
let queue;

const listSavedSurahs = () => useDownloadStore.getState().downloads.map(({ surah }) => surah);
const listTransfers = () => Object.values(useTransferStore.getState().transfers);
const findRecording = () => context.files.findFile('recitations/mishary_alafasi/112/112.mp3');

function truncateNextDownload() {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce(async (url, file) => file.write('0'));
}

async function restartQueue() {
  useTransferStore.setState(useTransferStore.getInitialState());
  await loadDeviceStores();
  await createDownloadQueue(context).resumeDownloads();
}

beforeEach(() => {
  context = createAudioContext();
  queue = createDownloadQueue(context);
});

test('saves surahs 23 and 25 and reports 24, which returns 404', async () => {
  await queue.startDownloads([23, 24, 25].map((surah) => ({ reciter: ALAFASY, surah })));
  expect(listSavedSurahs()).toEqual([23, 25]);
  expect(listTransfers()).toMatchObject([
    { surah: 24, status: 'failed', error: { code: 'recitation_missing' } },
  ]);
});

test('keeps nothing of a truncated recording', async () => {
  truncateNextDownload();
  await queue.startDownloads([ITEM]);
  expect([listSavedSurahs(), await findRecording()]).toEqual([[], null]);
});

test('a retry replaces the failure', async () => {
  truncateNextDownload();
  await queue.startDownloads([ITEM]);
  await queue.startDownloads([ITEM]);
  expect([listSavedSurahs(), listTransfers()]).toEqual([[112], []]);
});

describe('a cancelled download', () => {
  beforeEach(async () => {
    const completion = queue.startDownloads([ITEM, { ...ITEM, surah: 113 }]);
    queue.cancelDownload(ITEM);
    await completion;
  });

  test('leaves no file', async () => {
    expect(await findRecording()).toBeNull();
  });

  test('is not listed as failed', () => {
    expect(listTransfers()).toEqual([]);
  });

  test('lets the next one run', () => {
    expect(listSavedSurahs()).toEqual([113]);
  });
});

test('a second request for a running download saves it once', async () => {
  await Promise.all([queue.startDownloads([ITEM]), queue.startDownloads([ITEM])]);
  expect(listSavedSurahs()).toEqual([112]);
});

test('deleting a download removes its recording', async () => {
  await queue.startDownloads([ITEM]);
  expect(await findRecording()).not.toBeNull();
  await queue.deleteDownload(ITEM);
  expect([listSavedSurahs(), await findRecording()]).toEqual([[], null]);
});

test('downloads that were unfinished at a restart are completed', async () => {
  // The first queue never gets past its connection check.
  context.network.isOnline.mockReturnValueOnce(new Promise(() => {}));
  queue.startDownloads([ITEM, { ...ITEM, surah: 113 }]);
  await restartQueue();
  expect(listSavedSurahs()).toEqual([112, 113]);
});

test('a cancelled download does not resume after a restart', async () => {
  const completion = queue.startDownloads([ITEM]);
  queue.cancelDownload(ITEM);
  await completion;
  await restartQueue();
  expect(listSavedSurahs()).toEqual([]);
});

import { createDownloadQueue } from '../../../src/audio/downloadQueue';
import { createPlayerControls } from '../../../src/audio/playerControls';
import { usePlaybackStore } from '../../../src/store/listen/playback';
import { usePlayerStore } from '../../../src/store/player';
import { advancePlayers, nativeAudio } from '../../fakes/fakeExpoAudio';
import { ALAFASY, createAudioContext, HUSARY } from '../support/audioContext';

const VERSE_DURATION_MS = 4500;
let context;
let controls;

const getNativePlayer = () => nativeAudio.players[0];
const getErrorCode = () => usePlaybackStore.getState().error?.code;

async function playFromVerse(verseKey, durationMs) {
  controls.playFromVerse(verseKey);
  await advancePlayers(durationMs);
}

beforeEach(() => {
  context = createAudioContext();
  controls = createPlayerControls(context);
});

test('notifies highlight subscribers only when the word changes', async () => {
  await playFromVerse('112:2');
  const wordKeys = [];
  const unsubscribe = usePlayerStore.subscribe(({ wordKey }) => wordKeys.push(wordKey));
  await advancePlayers(4000);
  unsubscribe();
  expect(wordKeys).toEqual(['112:2:2', null]);
});

test('repeats a verse three times and then stops', async () => {
  controls.repeatVerse('112:1');
  await advancePlayers(3 * VERSE_DURATION_MS - 50);
  expect(getNativePlayer().playing).toBe(true);
  await advancePlayers(50);
  expect(getNativePlayer().playing).toBe(false);
});

test('keeps the player running, muted, during a pause to recite back', async () => {
  controls.changeSettings({ pauseRatio: 2 });
  await playFromVerse('112:2', VERSE_DURATION_MS);
  expect(getNativePlayer()).toMatchObject({ playing: true, muted: true, rate: 0.5 });
});

test('plays the next verse aloud after a pause to recite back', async () => {
  controls.changeSettings({ pauseRatio: 2 });
  await playFromVerse('112:2', 2 * VERSE_DURATION_MS);
  expect(getNativePlayer()).toMatchObject({ positionMs: 15_000, muted: false, rate: 1 });
});

test('the lock screen resumes aloud after a skip out of a pause to recite back', async () => {
  controls.changeSettings({ pauseRatio: 1 });
  await playFromVerse('112:2', VERSE_DURATION_MS);
  controls.togglePlayback();
  controls.skipToNextVerse();
  await advancePlayers();
  getNativePlayer().play();
  await advancePlayers();
  expect([usePlayerStore.getState().isPlaying, getNativePlayer().muted]).toEqual([true, false]);
});

test('names the surah and the reciter on the lock screen as a playlist crosses surahs', async () => {
  controls.playPlaylist({ id: 'evening', verseKeys: ['112:1', '113:2'] });
  await advancePlayers(VERSE_DURATION_MS);
  expect(getNativePlayer().lockScreenMetadata).toEqual({ title: 'Al-Falaq', artist: ALAFASY.name });
});

test('continues to the next surah when that is switched on', async () => {
  controls.changeSettings({ continuesToNextSurah: true });
  await playFromVerse('112:4', VERSE_DURATION_MS);
  expect(usePlayerStore.getState()).toMatchObject({ verseKey: '113:1', isPlaying: true });
});

test('a change of reciter restarts the current verse in the new recording', async () => {
  await playFromVerse('112:2', 1000);
  controls.selectReciter(HUSARY.id);
  await advancePlayers();
  const source = { uri: expect.stringContaining('husary/112') };
  expect(getNativePlayer()).toMatchObject({ source, positionMs: 10_000, playing: true });
});

test('only the last of two quick requests plays', async () => {
  controls.playFromVerse('112:2');
  await playFromVerse('113:3');
  const source = { uri: expect.stringContaining('/113') };
  expect(getNativePlayer()).toMatchObject({ source, positionMs: 15_000 });
});

test.each(['togglePlayback', 'stopPlayback'])(
  '%s during a load keeps the phone silent',
  async (name) => {
    controls.playFromVerse('112:2');
    controls[name]();
    await advancePlayers();
    expect(getNativePlayer().playing).toBe(false);
  },
);

test('closing the player removes the lock screen controls', async () => {
  await playFromVerse('112:2');
  controls.stopPlayback();
  expect(getNativePlayer().lockScreenMetadata).toBeNull();
});

test('reports a stream that stalls while offline', async () => {
  await playFromVerse('112:2');
  context.network.isOnline.mockResolvedValue(false);
  getNativePlayer().emitStatus({ playing: false, isBuffering: true });
  await advancePlayers();
  expect(getErrorCode()).toBe('audio_offline');
});

test('reports a start that the system refuses', async () => {
  nativeAudio.isInPhoneCall = true;
  await playFromVerse('112:2');
  expect(getErrorCode()).toBe('playback_failed');
});

test('play retries after a failure', async () => {
  context.network.isOnline.mockResolvedValue(false);
  await playFromVerse('112:2');
  context.network.isOnline.mockResolvedValue(true);
  controls.togglePlayback();
  await advancePlayers();
  expect(getNativePlayer()).toMatchObject({ positionMs: 10_000, playing: true });
});

test('streams a download whose files are gone', async () => {
  await createDownloadQueue(context).startDownloads([{ reciter: ALAFASY, surah: 112 }]);
  await context.files.removeDirectory('recitations');
  await playFromVerse('112:2');
  expect(getNativePlayer().source.uri).toMatch(/^https:/);
});

test('loads a stream without waiting for its timings', async () => {
  await playFromVerse('112:1');
  fetch.mockReturnValueOnce(new Promise(() => {}));
  await playFromVerse('113:1');
  expect(getNativePlayer().source.uri).toMatch(/\/113\.mp3$/);
});

import { getCatalogQueryOptions } from '../../../src/api/audio';
import { createClipPlayer } from '../../../src/audio/clipPlayer';
import { createDownloadQueue } from '../../../src/audio/downloadQueue';
import { createPlayerControls } from '../../../src/audio/playerControls';
import { createRecordingPlayer } from '../../../src/audio/recordingPlayer';
import { usePlayerStore } from '../../../src/store/player';
import { advancePlayers, nativeAudio } from '../../fakes/fakeExpoAudio';
import { createAudioContext, getToastMessage, HUSARY } from '../support/audioContext';

const RECORDING = { uri: 'https://rehal.example/take.m4a', headers: { Authorization: 'Bearer a' } };
let context;
let clipPlayer;
let clips;

/** Returns "<last two path segments>@<positionMs>" for each player that is sounding. */
async function listSounds() {
  await advancePlayers();
  return nativeAudio.players
    .filter(({ playing }) => playing)
    .map(({ source, positionMs }) => `${source.uri.split('/').slice(-2).join('/')}@${positionMs}`);
}

beforeEach(() => {
  context = createAudioContext();
  clipPlayer = createClipPlayer(context);
  clips = clipPlayer.createControls();
});

test('a word plays its own clip', async () => {
  clips.playWord('112:3:2');
  expect(await listSounds()).toEqual(['3/2.mp3@0']);
});

test('a word whose clip is absent plays its span of the recitation', async () => {
  nativeAudio.canLoad = (uri) => !uri.includes('/words/');
  clips.playWord('112:3:2');
  expect(await listSounds()).toEqual(['mishary_alafasi/112.mp3@17000']);
});

test('a clip uses another reciter when the chosen one lacks the surah', async () => {
  clips.playVerses({ firstVerseKey: '114:2', lastVerseKey: '114:3' });
  expect(await listSounds()).toEqual(['husary/114.mp3@10000']);
});

test("offline, a word plays from another reciter's download", async () => {
  await context.queryClient.fetchQuery(getCatalogQueryOptions(context.api));
  await createDownloadQueue(context).startDownloads([{ reciter: HUSARY, surah: 112 }]);
  context.network.isOnline.mockResolvedValue(false);
  clips.playWord('112:3:2');
  expect(await listSounds()).toEqual(['112/112.mp3@17000']);
});

test('offline, a word of a surah that is not downloaded shows the offline message', async () => {
  context.network.isOnline.mockResolvedValue(false);
  await clips.playWord('112:3:2');
  expect(getToastMessage()).toBe('Audio unavailable offline');
});

test('a clip stops at the end of its last word and resolves to true', async () => {
  const clip = clips.playWords('113:1:2', '113:2:1');
  await advancePlayers(6000);
  expect([await clip, nativeAudio.players[0].positionMs]).toEqual([true, 12_000]);
});

test('a clip that another replaces resolves to false, without a message', async () => {
  const firstClip = clips.playWord('113:1:1');
  await advancePlayers(100);
  clips.playWord('113:2:1');
  expect([await firstClip, getToastMessage()]).toEqual([false, undefined]);
});

test('a clip that replaces a playing one plays to its end', async () => {
  clips.playWord('113:4:1');
  await advancePlayers(100);
  const secondClip = clips.playWord('113:2:1');
  await advancePlayers(2000);
  expect([await secondClip, nativeAudio.players[0].positionMs]).toEqual([true, 12_000]);
});

test('a clip that is stopped while loading never sounds', async () => {
  clips.playWord('113:1:1');
  clips.stopClip();
  expect(await listSounds()).toEqual([]);
});

test("stopClip leaves another caller's clip playing", async () => {
  clips.playWord('113:1:1');
  clipPlayer.createControls().stopClip();
  expect(await listSounds()).toHaveLength(1);
});

test('a clip pauses the recitation', async () => {
  createPlayerControls(context).playFromVerse('113:1');
  await advancePlayers(100);
  clips.playWord('112:3:2');
  expect(await listSounds()).toEqual(['3/2.mp3@0']);
  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test('a recording resumes at its position after a clip has interrupted it', async () => {
  const recording = createRecordingPlayer(context, RECORDING);
  recording.togglePlayback();
  await advancePlayers(1000);
  clips.playWord('112:3:2');
  await advancePlayers(100);
  recording.togglePlayback();
  expect(await listSounds()).toEqual(['rehal.example/take.m4a@1000']);
});

test('a recording returns to its start when it finishes', async () => {
  const recording = createRecordingPlayer(context, RECORDING);
  recording.seekTo(29_900);
  recording.togglePlayback();
  await advancePlayers(100);
  expect(recording.store.getState()).toMatchObject({ isPlaying: false, positionMs: 0 });
});

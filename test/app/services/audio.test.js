import { audio } from '../../../src/services/audio';
import { advancePlayers, nativeAudio, resetNativeAudio } from '../../fakes/fakeExpoAudio';

jest.mock('expo-audio', () => require('../../fakes/fakeExpoAudio'));

const SOURCE = { uri: 'https://rehal.example/112.mp3' };

async function createLoadedPlayer() {
  const listeners = { onStatus: jest.fn(), onError: jest.fn() };
  const player = audio.createPlayer(listeners);
  await player.loadSource(SOURCE);
  return { player, nativePlayer: nativeAudio.players[0], ...listeners };
}

beforeEach(resetNativeAudio);

test('the playback mode plays in the background, in silent mode and alone', async () => {
  await audio.setSessionMode('playback');
  expect(nativeAudio.mode).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('the call mode keeps the microphone and mixes with the call', async () => {
  await audio.setSessionMode('call');
  expect(nativeAudio.mode).toMatchObject({
    allowsRecording: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a pause leaves the shared audio session active', async () => {
  const { player } = await createLoadedPlayer();
  player.startPlayback();
  player.pausePlayback();
  expect(nativeAudio.isSessionActive).toBe(true);
});

test('seeks to the exact position', async () => {
  const { player, onStatus } = await createLoadedPlayer();
  await player.seekTo(7160);
  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ positionMs: 7160 }));
});

test('reports the position every 50 ms', async () => {
  const { player, onStatus } = await createLoadedPlayer();
  player.startPlayback();
  await advancePlayers(100);
  expect(onStatus.mock.calls.map(([{ positionMs }]) => positionMs)).toEqual([0, 50, 100]);
});

test('a queued status of the previous source does not complete a load', async () => {
  const { player } = await createLoadedPlayer();
  player.startPlayback();
  nativeAudio.canLoad = () => false;
  await expect(player.loadSource(SOURCE)).rejects.toThrow('Source error');
});

test('rejects a load that another load replaces', async () => {
  const { player } = await createLoadedPlayer();
  const firstLoad = player.loadSource(SOURCE);
  player.loadSource(SOURCE);
  await expect(firstLoad).rejects.toThrow('replaced');
});

test('reports an error during playback', async () => {
  const { nativePlayer, onError } = await createLoadedPlayer();
  nativePlayer.emitStatus({ error: 'Source error' });
  await advancePlayers();
  expect(onError).toHaveBeenCalledWith(new Error('Source error'));
});

test('releasing a player stops and frees it', async () => {
  const { player, nativePlayer } = await createLoadedPlayer();
  player.startPlayback();
  player.releasePlayer();
  expect(nativePlayer).toMatchObject({ playing: false, isReleased: true });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { MiniPlayer } from '../../../src/components/listen/MiniPlayer';
import { RecitationRow } from '../../../src/components/listen/RecitationRow';
import { useLessonAudioMode } from '../../../src/hooks/listen/useLessonAudioMode';
import { usePlaybackEffects } from '../../../src/hooks/listen/usePlaybackEffects';
import { usePlayerControls } from '../../../src/hooks/listen/usePlayerControls';
import { PlaylistScreen } from '../../../src/screens/listen/PlaylistScreen';
import { savePlaylist, savePlaylistItems } from '../../../src/store/listen/playlists';
import { usePlayerStore } from '../../../src/store/player';
import { advancePlayers, nativeAudio } from '../../fakes/fakeExpoAudio';
import { createAudioContext } from '../support/audioContext';
import { renderScreen } from '../support/renderScreen';

const PLAYLIST = { id: 'evening', name: 'Evening' };
const ROW_ID_PREFIX = 'playlist-verse-';
let services;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => advancePlayers());
}

beforeEach(() => {
  services = createAudioContext();
});

describe('a playlist, with a screen reader', () => {
  function PlaylistWithEffects(props) {
    usePlaybackEffects();
    return <PlaylistScreen {...props} />;
  }

  async function runAction(verseKey, actionName) {
    const row = screen.getByTestId(ROW_ID_PREFIX + verseKey);
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
    await act(() => advancePlayers());
  }

  function listVerseKeys() {
    const rows = screen.getAllByTestId(new RegExp(ROW_ID_PREFIX));
    return rows.map(({ props }) => props.testID.replace(ROW_ID_PREFIX, ''));
  }

  beforeEach(async () => {
    const items = ['112:1', '113:2', '112:3'].map((verseKey, order) => ({ verseKey, order }));
    await Promise.all([savePlaylist(PLAYLIST), savePlaylistItems(PLAYLIST, items)]);
    renderScreen(PlaylistWithEffects, { services, params: { playlistId: PLAYLIST.id } });
    await act(() => advancePlayers());
  });

  test('moves a verse up', async () => {
    await runAction('112:3', 'moveUp');
    expect(listVerseKeys()).toEqual(['112:1', '112:3', '113:2']);
  });

  test('Undo returns a removed verse to its row', async () => {
    await runAction('113:2', 'delete');
    await pressButton('Undo');
    expect(listVerseKeys()).toEqual(['112:1', '113:2', '112:3']);
  });

  test('removing the verse that is playing moves the player to the next one', async () => {
    await pressButton('Play all');
    await runAction('112:1', 'delete');
    expect(usePlayerStore.getState().verseKey).toBe('113:2');
  });
});

function Lesson() {
  useLessonAudioMode();
  return null;
}

function PlaybackScreen() {
  const { playFromVerse } = usePlayerControls();
  const [isInLesson, setIsInLesson] = useState(false);
  return (
    <>
      <Button title="Play 112" onPress={() => playFromVerse('112:1')} />
      <Button title="Play 114" onPress={() => playFromVerse('114:1')} />
      <Button title="Toggle lesson" onPress={() => setIsInLesson(!isInLesson)} />
      {isInLesson && <Lesson />}
      <MiniPlayer />
    </>
  );
}

test('offers a reciter who has the surah that the chosen one lacks', async () => {
  renderScreen(PlaybackScreen, { services });
  await pressButton('Play 114');
  expect(screen.getByText('An-Nas is not available from Mishary Alafasy.')).toBeVisible();
  await pressButton('Play with Al-Husary');
  expect(nativeAudio.players[0].lockScreenMetadata.artist).toBe('Al-Husary');
});

test("a surah's row starts the whole surah while a range of it is playing", async () => {
  function RangeScreen() {
    const { playRange } = usePlayerControls();
    const range = { firstVerseKey: '112:3', lastVerseKey: '112:4' };
    return (
      <>
        <Button title="Play range" onPress={() => playRange(range)} />
        <RecitationRow item={{ reciter: { id: 'alafasy' }, surah: 112, sizeBytes: 1000 }} />
      </>
    );
  }
  renderScreen(RangeScreen, { services });
  await pressButton('Play range');
  await pressButton(/4 verses/);
  expect(usePlayerStore.getState()).toMatchObject({ verseKey: '112:1', isPlaying: true });
});

describe('a lesson', () => {
  beforeEach(async () => {
    renderScreen(PlaybackScreen, { services });
    await pressButton('Play 112');
    await pressButton('Toggle lesson');
  });

  test('pauses the recitation and removes its lock screen controls', () => {
    expect(nativeAudio.players[0]).toMatchObject({ playing: false, lockScreenMetadata: null });
  });

  test('holds the call mode until it ends', async () => {
    expect(nativeAudio.mode.interruptionMode).toBe('mixWithOthers');
    await pressButton('Toggle lesson');
    expect(nativeAudio.mode.interruptionMode).toBe('doNotMix');
  });
});

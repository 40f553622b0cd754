import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, EmptyState, Header, Screen } from '../../components/kit';
import { MiniPlayer } from '../../components/listen/MiniPlayer';
import { PlaylistMenu } from '../../components/listen/PlaylistMenu';
import { PlaylistVerseList } from '../../components/listen/PlaylistVerseList';
import { VersePickerSheet } from '../../components/quran/VersePickerSheet';
import { useAddToPlaylist } from '../../hooks/listen/useAddToPlaylist';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { usePlaylist } from '../../hooks/listen/usePlaylists';
import { usePlayerStore } from '../../store/player';

function PlaylistDetail({ playlist }) {
  const { t } = useTranslation('listen');
  const { playPlaylist } = usePlayerControls();
  const addToPlaylist = useAddToPlaylist();
  const isInPlayer = usePlayback((playback) => playback.playlistId === playlist.id);
  const currentVerseKey = usePlayerStore((state) => (isInPlayer ? state.verseKey : null));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const verseCount = playlist.items.length;

  const header = (
    <Header title={playlist.name} subtitle={t('verseCount', { count: verseCount })}>
      <PlaylistMenu playlist={playlist} />
    </Header>
  );
  const footer = verseCount > 0 && (
    <ButtonRow>
      <Button
        isCompact
        variant="tonal"
        icon="add"
        label={t('playlists.addVerse')}
        onPress={openPicker}
      />
      <Button
        isCompact
        icon="play"
        label={t('playlists.playAll')}
        onPress={() => playPlaylist(playlist)}
      />
    </ButtonRow>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {verseCount > 0 ? (
        <PlaylistVerseList playlist={playlist} currentVerseKey={currentVerseKey} />
      ) : (
        <EmptyState
          icon="list"
          tone="audio"
          title={t('playlists.emptyTitle')}
          message={t('playlists.emptyMessage')}
          actionLabel={t('playlists.addVerse')}
          onAction={openPicker}
        />
      )}
      <MiniPlayer />
      <VersePickerSheet
        isOpen={isPickerOpen}
        initialVerseKey={playlist.verseKeys.at(-1)}
        onSelect={(verseKey) => addToPlaylist(playlist, verseKey)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

export function PlaylistScreen({ route, navigation }) {
  const { t } = useTranslation();
  const playlist = usePlaylist(route.params.playlistId);
  if (playlist) return <PlaylistDetail playlist={playlist} />;
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="list"
        tone="neutral"
        title={t('errors:not_found')}
        actionLabel={t('back')}
        onAction={navigation.goBack}
      />
    </Screen>
  );
}

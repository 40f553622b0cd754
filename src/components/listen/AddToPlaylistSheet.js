import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToPlaylist } from '../../hooks/listen/useAddToPlaylist';
import { usePlaylists } from '../../hooks/listen/usePlaylists';
import { AppText, Button, Icon, ListCard, ListRow, Sheet } from '../kit';
import { PlaylistNameDialog } from './PlaylistNameDialog';

function PlaylistChoice({ playlist, verseKey, onPress }) {
  const { t } = useTranslation('listen');
  const hasVerse = playlist.verseKeys.includes(verseKey);
  const icon = hasVerse ? 'checkmark-circle' : 'add-circle-outline';
  return (
    <ListRow
      icon="list"
      tone="audio"
      title={playlist.name}
      subtitle={
        hasVerse ? t('playlists.hasVerse') : t('verseCount', { count: playlist.items.length })
      }
      trailing={<Icon name={icon} size="large" color="primary" />}
      onPress={() => onPress(playlist)}
    />
  );
}

function PlaylistChooser({ verseKey, onClose }) {
  const { t } = useTranslation('listen');
  const playlists = usePlaylists();
  const addToPlaylist = useAddToPlaylist();
  const [isCreating, setIsCreating] = useState(false);

  function handleChoice(playlist) {
    addToPlaylist(playlist, verseKey);
    onClose();
  }

  return (
    <>
      {playlists.length === 0 ? (
        <AppText color="mutedText">{t('playlists.introduction')}</AppText>
      ) : (
        <ListCard>
          {playlists.map((playlist) => (
            <PlaylistChoice
              key={playlist.id}
              playlist={playlist}
              verseKey={verseKey}
              onPress={handleChoice}
            />
          ))}
        </ListCard>
      )}
      <Button
        variant="tonal"
        icon="add"
        label={t('playlists.new')}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <PlaylistNameDialog onSave={handleChoice} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}

export function AddToPlaylistSheet({ verseKey, isOpen, onClose }) {
  const { t } = useTranslation('listen');
  return (
    <Sheet title={t('playlists.addTo')} isOpen={isOpen} onClose={onClose}>
      <PlaylistChooser verseKey={verseKey} onClose={onClose} />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaylists } from '../../hooks/listen/usePlaylists';
import { Button, EmptyState, ListCard, ListRow } from '../kit';
import { PlaylistNameDialog } from './PlaylistNameDialog';

export function PlaylistList() {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const playlists = usePlaylists();
  const [isCreating, setIsCreating] = useState(false);
  const openPlaylist = ({ id }) => navigation.navigate('Playlist', { playlistId: id });
  return (
    <>
      <Button
        variant="tonal"
        icon="add"
        label={t('playlists.new')}
        onPress={() => setIsCreating(true)}
      />
      {playlists.length === 0 ? (
        <EmptyState
          icon="list"
          tone="audio"
          title={t('playlists.noneTitle')}
          message={t('playlists.introduction')}
        />
      ) : (
        <ListCard>
          {playlists.map((playlist) => (
            <ListRow
              key={playlist.id}
              icon="list"
              tone="audio"
              title={playlist.name}
              subtitle={t('verseCount', { count: playlist.items.length })}
              onPress={() => openPlaylist(playlist)}
            />
          ))}
        </ListCard>
      )}
      {isCreating && (
        <PlaylistNameDialog onSave={openPlaylist} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/confirmation';
import { deletePlaylist } from '../../store/listen/playlists';
import { Column, IconButton, ListRow, Sheet } from '../kit';
import { PlaylistNameDialog } from './PlaylistNameDialog';

/** The header button that renames or deletes `playlist`. */
export function PlaylistMenu({ playlist }) {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  function handleRename() {
    setIsMenuOpen(false);
    setIsRenaming(true);
  }

  async function handleDelete() {
    setIsMenuOpen(false);
    const isConfirmed = await requestConfirmation({
      title: t('playlists.deleteTitle', { name: playlist.name }),
      message: t('playlists.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deletePlaylist(playlist);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('playlists.options')}
        onPress={() => setIsMenuOpen(true)}
      />
      <Sheet title={playlist.name} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
        <Column>
          <ListRow icon="pencil-outline" title={t('playlists.rename')} onPress={handleRename} />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('playlists.delete')}
            onPress={handleDelete}
          />
        </Column>
      </Sheet>
      {isRenaming && (
        <PlaylistNameDialog playlist={playlist} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

import { MAX_PLAYLIST_NAME_LENGTH } from '@rehal/domain/playlists';
import { playlistSchema } from '@rehal/domain/schemas/playlists';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../services/ServicesContext';
import { savePlaylist } from '../../store/listen/playlists';
import { Button, Column, Dialog, FormTextField } from '../kit';

/** Renames `playlist`, or creates one when it is absent. `onSave` receives the saved playlist. */
export function PlaylistNameDialog({ playlist, onSave, onClose }) {
  const { t } = useTranslation('listen');
  const { identifiers } = useServices();
  const form = useForm({
    schema: playlistSchema,
    initialValues: { name: playlist?.name ?? '' },
    onSubmit({ name }) {
      const savedPlaylist = { id: identifiers.createId(), items: [], ...playlist, name };
      savePlaylist(savedPlaylist);
      onClose();
      onSave?.(savedPlaylist);
    },
  });

  return (
    <Dialog isOpen title={t(playlist ? 'playlists.rename' : 'playlists.new')} onClose={onClose}>
      <FormTextField
        autoFocus
        form={form}
        name="name"
        label={t('playlists.name')}
        lengthLimit={MAX_PLAYLIST_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Column gap="xs">
        <Button
          label={t(playlist ? 'common:save' : 'playlists.create')}
          onPress={form.submitForm}
        />
        <Button variant="text" label={t('common:cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}

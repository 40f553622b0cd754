import { useTranslation } from 'react-i18next';
import { createStyleHook, RADIUS } from '../../theme';
import { IconButton } from '../kit';

/** Plays or stops `passage` on `player`, a `usePassagePlayer` result. */
export function PlayButton({ player, passage, label, isDisabled }) {
  const { t } = useTranslation('tajweed');
  const styles = useStyles();
  const isPlaying = player.isPlaying(passage);
  return (
    <IconButton
      icon={isPlaying ? 'stop' : 'play'}
      size="medium"
      color="audio"
      label={isPlaying ? t('stop') : (label ?? t('listen'))}
      isDisabled={isDisabled}
      onPress={() => player.togglePassage(passage)}
      style={styles.button}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { borderRadius: RADIUS.small, backgroundColor: colors.audioFill },
}));

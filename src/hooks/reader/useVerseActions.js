import { useTranslation } from 'react-i18next';
import { getVerseText } from '../../data/verses';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';
import { usePlayerControls } from '../listen/usePlayerControls';
import { useQuranTypography } from '../useQuranTypography';
import { useVerseLabels } from '../useVerseLabels';

/** Returns `{ icon, tone, label, onPress }` for each action in the grid for `verse`. */
export function useVerseActions(verse, { openSheet, startFollowing }) {
  const { t } = useTranslation('reader');
  const { sharing } = useServices();
  const { script } = useQuranTypography();
  const { getSurahName } = useVerseLabels();
  const { playFromVerse, repeatVerse } = usePlayerControls();
  const { verseKey } = verse;
  const reference = `${getSurahName(verse.surah)} ${verseKey}`;
  const quotation = [getVerseText(verse, script), verse.translation, reference].join('\n\n');

  function startPlayback(playVerse) {
    startFollowing();
    playVerse(verseKey);
  }

  function copyVerse() {
    sharing.copyText(quotation).then(() => showToast(t('actions.copied')), showErrorToast);
  }

  return [
    {
      icon: 'play',
      tone: 'audio',
      label: t('actions.play'),
      onPress: () => startPlayback(playFromVerse),
    },
    {
      icon: 'repeat',
      tone: 'audio',
      label: t('actions.repeat'),
      onPress: () => startPlayback(repeatVerse),
    },
    {
      icon: 'list',
      tone: 'audio',
      label: t('actions.addToPlaylist'),
      onPress: () => openSheet('playlist', verseKey),
    },
    {
      icon: 'reader-outline',
      label: t('tafsir.title'),
      onPress: () => openSheet('tafsir', verseKey),
    },
    { icon: 'copy-outline', label: t('actions.copy'), onPress: copyVerse },
    {
      icon: 'share-outline',
      label: t('common:share'),
      onPress: () => sharing.shareText(quotation).catch(showErrorToast),
    },
  ];
}

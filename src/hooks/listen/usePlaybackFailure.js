import { findDownloadedReciter, findReciterOfSurah } from '@rehal/domain/playback/reciters';
import { getVerseKey } from '@rehal/domain/playback/selectors';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { RECITATION_MISSING_CODE } from '../../audio/audioErrors';
import { usePlaybackStore } from '../../store/listen/playback';
import { getErrorMessage } from '../../utils/errorMessages';
import { useVerseLabels } from '../useVerseLabels';
import { usePlayback } from './usePlayback';
import { usePlayerControls } from './usePlayerControls';
import { usePlayingReciter, useReciterNameFormatter, useReciters } from './useReciters';

/** Returns `{ message, actionLabel, onAction }`, or null. The action offers another reciter. */
export function usePlaybackFailure() {
  const { t } = useTranslation('listen');
  const { getSurahName } = useVerseLabels();
  const { substituteReciter } = usePlayerControls();
  const getReciterName = useReciterNameFormatter();
  const reciters = useReciters();
  const reciter = usePlayingReciter();
  const error = usePlaybackStore((state) => state.error);
  const verseKey = usePlayback(getVerseKey);
  if (!error || !verseKey) return null;

  const { surah } = parseVerseKey(verseKey);
  const isMissing = error.code === RECITATION_MISSING_CODE;
  const otherReciters = reciters.filter(({ id }) => id !== reciter.id);
  const substitute = isMissing
    ? findReciterOfSurah(otherReciters, surah)
    : findDownloadedReciter(otherReciters, surah);
  if (!substitute) return { message: getErrorMessage(error) };

  const names = { reciter: getReciterName(reciter), surah: getSurahName(surah) };
  return {
    message: isMissing ? t('player.missingSurah', names) : getErrorMessage(error),
    actionLabel: t('player.playWith', { reciter: getReciterName(substitute) }),
    onAction: () => substituteReciter(substitute.id),
  };
}

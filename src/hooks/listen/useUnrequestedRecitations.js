import { listRecitations } from '@rehal/domain/playback/reciters';
import { SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { useShallow } from 'zustand/shallow';
import { getRecitationKey } from '../../store/listen/library';
import { useTransferStore } from '../../store/listen/transfers';
import { usePreferredReciter } from './useReciters';

function listPendingKeys({ transfers }) {
  return Object.keys(transfers).filter((key) => transfers[key].status !== 'failed');
}

/** The preferred reciter's surahs that are neither on the phone nor on their way to it. */
export function useUnrequestedRecitations() {
  const reciter = usePreferredReciter();
  const pendingKeys = useTransferStore(useShallow(listPendingKeys));
  if (!reciter) return [];
  return listRecitations([reciter], SURAH_NUMBERS).filter(
    (item) => !item.isDownloaded && !pendingKeys.includes(getRecitationKey(item)),
  );
}

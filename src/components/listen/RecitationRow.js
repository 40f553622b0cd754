import { getVerseKey, hasCustomQueue } from '@rehal/domain/playback/selectors';
import { getVerseCount, parseVerseKey } from '@rehal/domain/verseKeys';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { useReciterNameFormatter } from '../../hooks/listen/useReciters';
import { useDirection } from '../../hooks/useDirection';
import { useFileSizeFormatter } from '../../hooks/useFileSizeFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { getRecitationKey } from '../../store/listen/library';
import { useTransferStore } from '../../store/listen/transfers';
import { createStyleHook, SPACING } from '../../theme';
import { joinLabels } from '../../utils/joinDetails';
import { DownloadError } from '../DownloadRow';
import { Column, IconTile, ListRow, Row } from '../kit';
import { NumberStar } from '../quran/NumberStar';
import { SurahName } from '../quran/SurahName';
import { SurahDownloadButton } from './SurahDownloadButton';

const NAME_FONT_SIZE = 20;

/** A verse of `surah` in a playlist or a range does not count. */
function isSurahInProgress(playback, surah) {
  if (playback.phase === 'ended' || hasCustomQueue(playback)) return false;
  return parseVerseKey(getVerseKey(playback)).surah === surah;
}

/** `item` is a row of `useRecitationRows`. */
export const RecitationRow = memo(function RecitationRow({ item }) {
  const { reciter, surah, sizeBytes, isSubstitute } = item;
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const { playSurah, togglePlayback } = usePlayerControls();
  const formatFileSize = useFileSizeFormatter();
  const getReciterName = useReciterNameFormatter();
  const title = useVerseLabels().getSurahName(surah);
  const hasLargeText = useHasLargeText();
  const showsArabicName = useDirection() === 'ltr' && !hasLargeText;
  const transfer = useTransferStore((state) => state.transfers[getRecitationKey(item)]);
  const isCurrent = usePlayback((playback) => isSurahInProgress(playback, surah));
  const detail = isSubstitute
    ? getReciterName(reciter)
    : t('verseCount', { count: getVerseCount(surah) });

  return (
    <Column testID={`recitation-${surah}`} style={styles.row}>
      <Row gap="xs" style={styles.content}>
        <Column isFlexible>
          <ListRow
            leading={
              isCurrent ? (
                <IconTile icon="volume-high" tone="audio" />
              ) : (
                <NumberStar number={surah} />
              )
            }
            title={title}
            subtitle={joinLabels([detail, formatFileSize(sizeBytes)])}
            trailing={
              showsArabicName && <SurahName aria-hidden surah={surah} fontSize={NAME_FONT_SIZE} />
            }
            onPress={isCurrent ? togglePlayback : () => playSurah(item)}
          />
        </Column>
        <SurahDownloadButton item={item} transfer={transfer} title={title} />
      </Row>
      {transfer?.status === 'failed' && <DownloadError error={transfer.error} />}
    </Column>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { marginHorizontal: SPACING.lg, borderBottomWidth: 1, borderColor: colors.border },
  content: { marginEnd: -SPACING.sm },
}));

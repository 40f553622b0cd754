import { FULL_CONCEALMENT, NO_CONCEALMENT } from '@rehal/domain/liveLessons/concealment';
import { getNextVerseKey, getPreviousVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../kit';

export function MushafTools({ call, view: { pointer, concealment }, versePlayer }) {
  const { t } = useTranslation('call');
  const { isHidden } = concealment;
  const getStepProps = (verseKey) => ({
    isDisabled: !verseKey,
    onPress: () => call.sendPointer({ verseKey }),
  });
  return (
    <>
      <ToolButton
        icon="chevron-up"
        label={t('tools.previous')}
        aria-label={t('tools.previousVerse')}
        {...getStepProps(getPreviousVerseKey(pointer.verseKey))}
      />
      <ToolButton
        icon="chevron-down"
        label={t('tools.next')}
        aria-label={t('tools.nextVerse')}
        {...getStepProps(getNextVerseKey(pointer.verseKey))}
      />
      <ToolButton
        icon={versePlayer.isPlaying ? 'stop' : 'volume-medium-outline'}
        label={t(versePlayer.isPlaying ? 'tools.stop' : 'tools.playVerse')}
        isActive={versePlayer.isPlaying}
        onPress={versePlayer.togglePlayback}
      />
      <ToolButton
        icon={isHidden ? 'eye' : 'eye-off-outline'}
        label={t(isHidden ? 'tools.showText' : 'tools.hideText')}
        isActive={isHidden}
        onPress={() => call.sendConcealment(isHidden ? NO_CONCEALMENT : FULL_CONCEALMENT)}
      />
    </>
  );
}

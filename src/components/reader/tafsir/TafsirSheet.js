import { getTafsirPackId } from '@rehal/domain/packs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTafsirWorks } from '../../../data/tafsir';
import { useInstalledPacksStore } from '../../../store/packs';
import { useReadingStore } from '../../../store/reading';
import { joinLabels } from '../../../utils/joinDetails';
import { Chip, ChipGroup, Notice, Sheet } from '../../kit';
import { TafsirEntry } from './TafsirEntry';
import { WorkDownload } from './WorkDownload';

export function TafsirSheet({ verseKey, isOpen, onVerseChange, onClose }) {
  const {
    t,
    i18n: { language },
  } = useTranslation('reader');
  const installedPacks = useInstalledPacksStore();
  const chosenWorkId = useReadingStore((state) => state.tafsirWorkId);
  const [hasChosenSinceOpening, setHasChosenSinceOpening] = useState(false);
  const works = listTafsirWorks(language);
  const isOnDevice = ({ id, isBundled }) =>
    isBundled || Boolean(installedPacks[getTafsirPackId(id)]);
  // The sheet opens at a readable work, even if the last one chosen was never downloaded.
  const eligibleWorks = hasChosenSinceOpening ? works : works.filter(isOnDevice);
  const currentWork = eligibleWorks.find(({ id }) => id === chosenWorkId) ?? works.find(isOnDevice);

  function chooseWork({ id }) {
    setHasChosenSinceOpening(true);
    useReadingStore.setState({ tafsirWorkId: id });
  }

  function handleClose() {
    setHasChosenSinceOpening(false);
    onClose();
  }

  function renderChip(work) {
    const otherLanguageName = work.language !== language && t(`languages.${work.language}`);
    return (
      <Chip
        key={work.id}
        role="radio"
        label={joinLabels([work.title, otherLanguageName])}
        icon={isOnDevice(work) ? undefined : 'arrow-down-circle-outline'}
        isSelected={work === currentWork}
        onPress={() => chooseWork(work)}
      />
    );
  }

  return (
    <Sheet
      isTall
      title={joinLabels([t('tafsir.title'), currentWork.title])}
      isOpen={isOpen}
      onClose={handleClose}
    >
      <ChipGroup isScrollable>{works.map(renderChip)}</ChipGroup>
      {currentWork.language !== language && (
        <Notice
          icon="language"
          tone="accent"
          message={t('fallback.tafsir', { language: t(`languages.${currentWork.language}`) })}
        />
      )}
      {isOnDevice(currentWork) ? (
        <TafsirEntry work={currentWork} verseKey={verseKey} onVerseChange={onVerseChange} />
      ) : (
        <WorkDownload work={currentWork} />
      )}
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useReaderView, useReaderViewActions } from '../../hooks/reader/useReaderView';
import { AddToPlaylistSheet } from '../listen/AddToPlaylistSheet';
import { VersePickerSheet } from '../quran/VersePickerSheet';
import { TafsirSheet } from './tafsir/TafsirSheet';
import { VerseActionsSheet } from './VerseActionsSheet';

export function ReaderSheets() {
  const { t } = useTranslation('reader');
  const viewActions = useReaderViewActions();
  const sheetName = useReaderView((view) => view.sheetName);
  const verseKey = useReaderView((view) => view.sheetVerseKey);
  // The sheets mount on first use, and then stay mounted for their closing animation.
  if (verseKey === null) return null;

  function getSheetProps(name) {
    return { isOpen: sheetName === name, onClose: () => viewActions.closeSheet(name) };
  }

  return (
    <>
      <VerseActionsSheet
        verseKey={verseKey}
        viewActions={viewActions}
        {...getSheetProps('actions')}
      />
      <TafsirSheet
        verseKey={verseKey}
        onVerseChange={(nextVerseKey) => viewActions.openSheet('tafsir', nextVerseKey)}
        {...getSheetProps('tafsir')}
      />
      <AddToPlaylistSheet verseKey={verseKey} {...getSheetProps('playlist')} />
      <VersePickerSheet
        title={t('goTo')}
        initialVerseKey={verseKey}
        onSelect={viewActions.jumpToVerse}
        {...getSheetProps('picker')}
      />
    </>
  );
}

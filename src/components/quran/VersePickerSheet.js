import { JUZ_COUNT } from '@rehal/domain/printedPages';
import {
  formatVerseKey,
  getVerseCount,
  parseVerseKey,
  QURAN_RANGE,
  SURAH_NUMBERS,
} from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDivisionNumber, getDivisionRange } from '../../data/divisions';
import { getLocationVerseKey, useLocationSearch } from '../../data/search';
import { useLocationLabels } from '../../hooks/useLocationLabels';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import {
  AppText,
  Column,
  EmptyState,
  ListRow,
  SearchField,
  SegmentedControl,
  Sheet,
  Stepper,
} from '../kit';
import { MissingVerseNotice } from './MissingVerseNotice';
import { NumberGrid } from './NumberGrid';

const TABS = ['surah', 'verse', 'page'];
const SURAH_LOCATIONS = SURAH_NUMBERS.map((number) => ({ kind: 'surah', number }));

function LocationList({ locations, onSelect }) {
  const { t } = useTranslation('reader');
  const { describeLocation } = useLocationLabels();
  if (locations.length === 0) {
    return (
      <EmptyState icon="search-outline" title={t('search.noResults')} message={t('picker.hint')} />
    );
  }
  return (
    <Column>
      {locations.map((location, index) => {
        if (location.kind === 'missingVerse')
          return <MissingVerseNotice key={index} surah={location.surah} />;
        const { title, subtitle } = describeLocation(location);
        const prefix = location.kind === 'surah' ? `${location.number}. ` : '';
        return (
          <ListRow
            key={index}
            title={prefix + title}
            subtitle={subtitle}
            onPress={() => onSelect(location)}
          />
        );
      })}
    </Column>
  );
}

function VerseGrid({ surah, initialVerseKey, onSelect }) {
  const { t } = useTranslation('reader');
  const { getSurahName } = useVerseLabels();
  const initial = parseVerseKey(initialVerseKey);
  return (
    <>
      <AppText isCentered role="heading" variant="header">
        {getSurahName(surah)}
      </AppText>
      <NumberGrid
        first={1}
        last={getVerseCount(surah)}
        selectedNumber={surah === initial.surah ? initial.verse : null}
        getLabel={(number) => t('location.verse', { number })}
        onSelect={(verse) => onSelect(formatVerseKey({ surah, verse }))}
      />
    </>
  );
}

function PageGrid({ initialVerseKey, onSelect }) {
  const { t } = useTranslation('reader');
  const [juz, setJuz] = useState(getDivisionNumber('juz', initialVerseKey));
  const { firstVerseKey, lastVerseKey } = getDivisionRange('juz', juz);
  return (
    <>
      <Stepper
        label={t('lists.juz')}
        value={juz}
        valueText={t('location.juz', { number: juz })}
        min={1}
        max={JUZ_COUNT}
        onChange={setJuz}
      />
      <NumberGrid
        first={getDivisionNumber('page', firstVerseKey)}
        last={getDivisionNumber('page', lastVerseKey)}
        selectedNumber={getDivisionNumber('page', initialVerseKey)}
        getLabel={(number) => t('location.page', { number })}
        onSelect={(number) => onSelect(getDivisionRange('page', number).firstVerseKey)}
      />
    </>
  );
}

/** Picks a verse by surah and verse, by page, or by typing. It closes itself after `onSelect`. */
export function VersePickerSheet({ isOpen, onClose, onSelect, initialVerseKey, title }) {
  const { t } = useTranslation('reader');
  const [queryText, setQueryText] = useState('');
  const [tab, setTab] = useState('surah');
  const [chosenSurah, setChosenSurah] = useState(null);
  const locations = useLocationSearch(queryText);
  const startVerseKey = initialVerseKey ?? QURAN_RANGE.firstVerseKey;
  const view = queryText.trim() === '' ? tab : 'results';

  function showTab(nextTab, surah) {
    setQueryText('');
    setTab(nextTab);
    setChosenSurah(surah);
  }

  function handleClose() {
    showTab('surah', null);
    onClose();
  }

  function handleVerse(verseKey) {
    onSelect(verseKey);
    handleClose();
  }

  function handleLocation(location) {
    if (location.kind === 'surah') showTab('verse', location.number);
    else handleVerse(getLocationVerseKey(location));
  }

  const gridProps = { initialVerseKey: startVerseKey, onSelect: handleVerse };
  return (
    <Sheet
      isTall
      title={title ?? t('picker.title')}
      contentKey={chosenSurah}
      isOpen={isOpen}
      onClose={handleClose}
    >
      <SearchField placeholder={t('picker.search')} value={queryText} onChangeText={setQueryText} />
      {view === 'results' ? (
        <LocationList locations={locations} onSelect={handleLocation} />
      ) : (
        <SegmentedControl
          label={t('lists.label')}
          options={TABS.map((value) => ({ value, label: t(`picker.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {view === 'surah' && <LocationList locations={SURAH_LOCATIONS} onSelect={handleLocation} />}
      {view === 'verse' && (
        <VerseGrid surah={chosenSurah ?? parseVerseKey(startVerseKey).surah} {...gridProps} />
      )}
      {view === 'page' && <PageGrid {...gridProps} />}
    </Sheet>
  );
}

import { JUZ_NUMBERS } from '@rehal/domain/hifz/plan';
import { SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationSearch } from '../../../data/search';
import { useHifzLabels } from '../../../hooks/hifz/useHifzLabels';
import { useLocationLabels } from '../../../hooks/useLocationLabels';
import { Button, Column, EmptyState, ListRow, OptionRow, SearchField, Sheet } from '../../kit';

// Most learners begin at the end of the Quran, so the lists do too.
const LISTED_NUMBERS = { juz: [...JUZ_NUMBERS].reverse(), surah: [...SURAH_NUMBERS].reverse() };
const ICON_NAMES = { juz: 'layers-outline', surah: 'book-outline' };

function toggleNumber(numbers, number) {
  return numbers.includes(number)
    ? numbers.filter((other) => other !== number)
    : [...numbers, number].sort((first, second) => first - second);
}

function DivisionOptions({ kind, value, onChange }) {
  const { t } = useTranslation();
  const { describeLocation } = useLocationLabels();
  const [queryText, setQueryText] = useState('');
  const matches = useLocationSearch(queryText).filter((location) => location.kind === kind);
  const numbers = queryText.trim() ? matches.map(({ number }) => number) : LISTED_NUMBERS[kind];
  return (
    <>
      <SearchField placeholder={t('search')} value={queryText} onChangeText={setQueryText} />
      {numbers.length === 0 && (
        <EmptyState icon="search-outline" title={t('reader:search.noResults')} />
      )}
      <Column>
        {numbers.map((number) => {
          const { title, subtitle } = describeLocation({ kind, number });
          return (
            <OptionRow
              key={number}
              role="checkbox"
              title={kind === 'surah' ? `${number}. ${title}` : title}
              subtitle={subtitle}
              isSelected={value.includes(number)}
              onPress={() => onChange(toggleNumber(value, number))}
            />
          );
        })}
      </Column>
    </>
  );
}

/** A row that opens a checklist. `kind` is "juz" or "surah", and `value` has the chosen numbers. */
export function DivisionPickerRow({ title, kind, value, onChange }) {
  const { t } = useTranslation('hifz');
  const { formatJuzNumbers, formatSurahs } = useHifzLabels();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = kind === 'juz' ? formatJuzNumbers : formatSurahs;
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={ICON_NAMES[kind]}
        title={title}
        subtitle={value.length > 0 ? formatValue(value) : t('plan.noneChosen')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isTall
        title={title}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
        isOpen={isOpen}
        onClose={closeSheet}
      >
        <DivisionOptions kind={kind} value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}

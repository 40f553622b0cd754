import { SURAH_COUNT } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { useReciterNameFormatter, useReciters } from '../../hooks/listen/useReciters';
import { Avatar, Column, OptionRow, Sheet } from '../kit';

function ReciterOption({ reciter, ...optionProps }) {
  const { t } = useTranslation('listen');
  const name = useReciterNameFormatter()(reciter);
  const count = Object.keys(reciter.surahs).length;
  return (
    <OptionRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={count === SURAH_COUNT ? t('reciters.wholeQuran') : t('surahCount', { count })}
      {...optionProps}
    />
  );
}

export function ReciterSheet({ selectedId, isOpen, onClose }) {
  const { t } = useTranslation('listen');
  const { selectReciter } = usePlayerControls();
  const reciters = useReciters();

  function handleSelect({ id }) {
    selectReciter(id);
    onClose();
  }

  return (
    <Sheet title={t('reciters.title')} isOpen={isOpen} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('reciters.title')}>
        {reciters.map((reciter) => (
          <ReciterOption
            key={reciter.id}
            reciter={reciter}
            isSelected={reciter.id === selectedId}
            onPress={() => handleSelect(reciter)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

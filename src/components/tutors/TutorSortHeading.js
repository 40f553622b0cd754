import { MAX_COUNTED_TUTORS, TUTOR_SORTS } from '@rehal/domain/marketplace/tutors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, OptionRow, Section, Sheet } from '../kit';

/** The number of results, with the button that changes their order. */
export function TutorSortHeading({ tutorCount, sort, onChange }) {
  const { t } = useTranslation('tutors');
  const [isOpen, setIsOpen] = useState(false);
  const countKey = tutorCount < MAX_COUNTED_TUTORS ? 'browse.tutorCount' : 'browse.manyTutors';

  function handleSelect(option) {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <Section
        title={t(countKey, { count: tutorCount })}
        actionLabel={t(`sorts.${sort}`)}
        onAction={() => setIsOpen(true)}
      />
      <Sheet title={t('browse.sortBy')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column>
          {TUTOR_SORTS.map((option) => (
            <OptionRow
              key={option}
              title={t(`sorts.${option}`)}
              subtitle={option === 'price' && t('browse.priceSortHint')}
              isSelected={option === sort}
              onPress={() => handleSelect(option)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

import { EMPTY_TUTOR_FILTERS } from '@rehal/domain/marketplace/tutorFilters';
import { MAX_COUNTED_TUTORS } from '@rehal/domain/marketplace/tutors';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Section, Sheet } from '../kit';
import { TutorFilterGroup } from './TutorFilterGroup';

const FILTER_NAMES_BY_GROUP = {
  speciality: ['speciality'],
  gender: ['gender'],
  availability: ['weekday', 'timeOfDay'],
  options: ['verified', 'offersTrial'],
  language: ['language'],
  price: ['currency', 'minPrice', 'maxPrice'],
};

/** Shows one `group`, or all of them when it is null. A change applies at once. */
export function TutorFilterSheet({ group, filters, onChange, tutorCount, ...sheetProps }) {
  const { t } = useTranslation('tutors');
  const renderGroup = (name) => (
    <TutorFilterGroup group={name} filters={filters} onChange={onChange} />
  );

  function handleClear() {
    const names = FILTER_NAMES_BY_GROUP[group] ?? Object.keys(EMPTY_TUTOR_FILTERS);
    const emptyEntries = names.map((name) => [name, EMPTY_TUTOR_FILTERS[name]]);
    onChange({ ...filters, ...Object.fromEntries(emptyEntries) });
  }

  const countKey =
    tutorCount < MAX_COUNTED_TUTORS ? 'filters.showTutors' : 'filters.showManyTutors';
  const footer = (
    <ButtonRow>
      <Button variant="text" label={t('common:clear')} onPress={handleClear} />
      <Button
        label={tutorCount ? t(countKey, { count: tutorCount }) : t('common:done')}
        onPress={sheetProps.onClose}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      footer={footer}
      title={t(group ? `filters.groups.${group}` : 'filters.title')}
      {...sheetProps}
    >
      {group
        ? renderGroup(group)
        : Object.keys(FILTER_NAMES_BY_GROUP).map((name) => (
            <Section key={name} title={t(`filters.groups.${name}`)}>
              {renderGroup(name)}
            </Section>
          ))}
    </Sheet>
  );
}

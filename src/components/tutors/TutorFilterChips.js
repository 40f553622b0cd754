import { useTranslation } from 'react-i18next';
import { useFilterLabels } from '../../hooks/tutors/useFilterLabels';
import { Chip, ChipGroup } from '../kit';

const TOGGLE_LABEL_KEYS = { verified: 'verified', offersTrial: 'freeTrial' };

export function TutorFilterChips({ filters, onChange, onOpenGroup }) {
  const { t } = useTranslation('tutors');
  const { listSelectedLabels } = useFilterLabels();

  function getChipLabel(group, [firstLabel, ...otherLabels]) {
    if (otherLabels.length > 0) return `${firstLabel} +${otherLabels.length}`;
    return firstLabel ?? t(`filters.groups.${group}`);
  }

  return (
    <ChipGroup isScrollable>
      {Object.entries(listSelectedLabels(filters)).map(([group, labels]) => (
        <Chip
          key={group}
          label={getChipLabel(group, labels)}
          isSelected={labels.length > 0}
          onPress={() => onOpenGroup(group)}
        />
      ))}
      {Object.entries(TOGGLE_LABEL_KEYS).map(([name, labelKey]) => (
        <Chip
          key={name}
          role="checkbox"
          label={t(labelKey)}
          isSelected={filters[name]}
          onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
      ))}
    </ChipGroup>
  );
}

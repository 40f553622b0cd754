import { useTranslation } from 'react-i18next';
import { Chip } from '../kit';

/** One chip for each of `learners`, for a ChipGroup. */
export function LearnerChips({ learners, selectedId, onSelect }) {
  const { t } = useTranslation('lessons');
  return learners.map((learner) => (
    <Chip
      key={learner.id}
      role="radio"
      label={learner.label ?? t('learners.me')}
      isSelected={learner.id === selectedId}
      onPress={() => onSelect(learner)}
    />
  ));
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn, useUser } from '../../hooks/useSession';
import { useLearnTabStore } from '../../store/learnTab';
import { selectLearner, useSelectedLearnerStore } from '../../store/selectedLearner';
import { Chip, ChipGroup } from '../kit';
import { LearnerChips } from './LearnerChips';
import { LearnerSheet } from './LearnerSheet';

/** Switching still works after the session has expired, as Hifz and the courses do. */
export function LearnerSwitcher() {
  const { t } = useTranslation('lessons');
  const user = useUser();
  const isSignedIn = useIsSignedIn();
  const selectedLearner = useSelectedLearnerStore((state) => state.learner);
  const learners = useLearnTabStore((state) => state.learners);
  const [sheet, setSheet] = useState({ isOpen: false, learner: null });
  const openSheet = (learner) => setSheet({ isOpen: true, learner });
  return (
    <>
      <ChipGroup isScrollable>
        <LearnerChips
          learners={learners}
          selectedId={selectedLearner?.id ?? user.id}
          onSelect={(learner) => selectLearner(learner.isAccountHolder ? null : learner)}
        />
        {isSignedIn && (
          <Chip
            icon="add"
            label={t(learners.length > 1 ? 'learners.add' : 'learners.addTitle')}
            aria-label={t('learners.addTitle')}
            onPress={() => openSheet(null)}
          />
        )}
        {isSignedIn && selectedLearner && (
          <Chip
            icon="pencil"
            label={t('common:edit')}
            aria-label={t('learners.edit', { name: selectedLearner.label })}
            onPress={() => openSheet(selectedLearner)}
          />
        )}
      </ChipGroup>
      <LearnerSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useCourseProgress } from '../../../hooks/tajweed/useCourseProgress';
import { useStudySelection } from '../../../hooks/tajweed/useStudySelection';
import { Button, ButtonRow, IconButton } from '../../kit';
import { UnitPage } from '../study/UnitPage';
import { LanguageNotice } from './LanguageNotice';
import { UnitLayout } from './UnitLayout';

function StudyPage({ page }) {
  return <UnitPage canRecord page={page} selection={useStudySelection()} />;
}

/** The unit's pages, one at a time, from where the learner left off. */
export function UnitPages({ unit, onFinish }) {
  const { t } = useTranslation('courses');
  const { getUnitProgress, savePageIndex } = useCourseProgress();
  const lastPageIndex = unit.pages.length - 1;
  // Another version of the app may have saved a page that this one lacks.
  const pageIndex = Math.min(getUnitProgress(unit.id).pageIndex, lastPageIndex);
  const isLastPage = pageIndex === lastPageIndex;

  const footer = (
    <ButtonRow>
      {pageIndex > 0 && (
        <Button
          variant="tonal"
          label={t('common:previous')}
          onPress={() => savePageIndex(unit.id, pageIndex - 1)}
        />
      )}
      <Button
        label={t(isLastPage ? 'exercise.title' : 'common:continue')}
        onPress={isLastPage ? onFinish : () => savePageIndex(unit.id, pageIndex + 1)}
      />
    </ButtonRow>
  );
  return (
    <UnitLayout
      key={pageIndex}
      unit={unit}
      stepIndex={pageIndex}
      headerAction={
        <IconButton
          icon="extension-puzzle-outline"
          label={t('unit.skipToExercises')}
          onPress={onFinish}
        />
      }
      footer={footer}
    >
      {pageIndex === 0 && <LanguageNotice />}
      <StudyPage page={unit.pages[pageIndex]} />
    </UnitLayout>
  );
}

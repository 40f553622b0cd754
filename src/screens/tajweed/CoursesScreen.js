import { getCurrentCourseId } from '@rehal/domain/courses/progress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Header, ListRow, Screen, Section } from '../../components/kit';
import { ChartRows } from '../../components/tajweed/courses/ChartRows';
import { CourseHero } from '../../components/tajweed/courses/CourseHero';
import { CourseSwitch } from '../../components/tajweed/courses/CourseSwitch';
import { LanguageNotice } from '../../components/tajweed/courses/LanguageNotice';
import { UnitList } from '../../components/tajweed/courses/UnitList';
import { useCourseProgress } from '../../hooks/tajweed/useCourseProgress';
import { useSelectedLearnerStore } from '../../store/selectedLearner';

export function CoursesScreen({ navigation }) {
  const { t } = useTranslation('courses');
  const learnerLabel = useSelectedLearnerStore((state) => state.learner?.label);
  const { progressByUnitId } = useCourseProgress();
  const [courseId, setCourseId] = useState(() => getCurrentCourseId(progressByUnitId));
  const openUnit = (unitId) => navigation.navigate('CourseUnit', { unitId });
  return (
    <Screen header={<Header title={t('title')} subtitle={learnerLabel} />}>
      <CourseSwitch courseId={courseId} onChange={setCourseId} />
      <CourseHero courseId={courseId} progressByUnitId={progressByUnitId} onOpenUnit={openUnit} />
      <LanguageNotice />
      <ChartRows
        onOpenLetters={() => navigation.navigate('LetterChart')}
        onOpenMouth={() => navigation.navigate('ArticulationPoints')}
      >
        {courseId === 'tajweed' && (
          <ListRow
            icon="color-palette-outline"
            tone="rose"
            title={t('colors.title')}
            subtitle={t('colors.description')}
            onPress={() => navigation.navigate('TajweedColors')}
          />
        )}
      </ChartRows>
      <Section title={t('course.units')}>
        <UnitList courseId={courseId} progressByUnitId={progressByUnitId} onSelect={openUnit} />
      </Section>
      <AppText isCentered variant="caption" color="mutedText">
        {t('credit')}
      </AppText>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useLessonOverview } from '../../hooks/lessons/useLessonOverview';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { HomeworkSection } from '../homework/HomeworkSection';
import { ListCard, ListRow, QueryView, Section } from '../kit';
import { FindTutorHero } from './FindTutorHero';
import { LessonCard } from './LessonCard';
import { LessonRow } from './LessonRow';
import { NextLessonHero } from './NextLessonHero';

const MAX_LATER_LESSON_COUNT = 2;

export function LessonOverview() {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { label } = useSelectedLearner();
  const { getLessonTitle } = useLessonLabels();
  const { upcomingQuery, confirmedLessons, unpaidLessons, unratedLesson } = useLessonOverview();
  const [nextLesson, ...laterLessons] = confirmedLessons;

  function renderHero() {
    if (nextLesson) return <NextLessonHero lesson={nextLesson} />;
    return (
      <FindTutorHero
        title={label ? t('welcome.learnerTitle', { name: label }) : t('welcome.title')}
      />
    );
  }

  return (
    <>
      <QueryView query={upcomingQuery}>{renderHero}</QueryView>
      {unpaidLessons.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} />
      ))}
      <HomeworkSection />
      {(unratedLesson || laterLessons.length > 0) && (
        <Section
          title={t('home.lessons')}
          actionLabel={t('tutors:reviews.seeAll')}
          onAction={() => navigation.navigate('MyLessons')}
        >
          <ListCard>
            {unratedLesson && (
              <ListRow
                icon="star-outline"
                tone="accent"
                title={t('rating.prompt')}
                subtitle={getLessonTitle(unratedLesson)}
                onPress={() => navigation.navigate('LessonDetail', { lessonId: unratedLesson.id })}
              />
            )}
            {laterLessons.slice(0, MAX_LATER_LESSON_COUNT).map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, Section } from '../../kit';
import { LessonRow } from '../../lessons/LessonRow';

export function LaterToday({ dashboard: { todayLessons, nextLesson } }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  const lessons = todayLessons.filter(
    ({ id, state }) => state !== 'completed' && id !== nextLesson?.id,
  );
  if (lessons.length === 0) return null;
  return (
    <Section
      title={t('today.later')}
      actionLabel={t('availability.title')}
      onAction={() => navigate('Availability')}
    >
      <ListCard>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} showsTimeOnly lesson={lesson} />
        ))}
      </ListCard>
    </Section>
  );
}

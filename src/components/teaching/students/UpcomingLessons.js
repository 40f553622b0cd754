import { useTranslation } from 'react-i18next';
import { useLessonsQuery } from '../../../api/lessons';
import { ListCard, Section } from '../../kit';
import { LessonRow } from '../../lessons/LessonRow';

/** The limit on an account's upcoming lessons keeps them within the first page. */
export function UpcomingLessons({ learnerId }) {
  const { t } = useTranslation('lessons');
  const { data } = useLessonsQuery({ role: 'tutor', period: 'upcoming', learnerId });
  if (!data?.items.length) return null;
  return (
    <Section title={t('list.upcoming.label')}>
      <ListCard>
        {data.items.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
      </ListCard>
    </Section>
  );
}

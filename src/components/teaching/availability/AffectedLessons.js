import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLessonQuery } from '../../../api/lessons';
import { Button, Header, Notice, Screen } from '../../kit';
import { LessonCard } from '../../lessons/LessonCard';

/** Follows the lesson's query, so that a cancellation shows in the list. */
function AffectedLessonCard({ lesson }) {
  const { data } = useLessonQuery(lesson.id, { initialData: lesson });
  return <LessonCard lesson={data} />;
}

export function AffectedLessons({ lessons }) {
  const { t } = useTranslation('teaching');
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header title={t('availability.saved')} />}
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <Notice
        tone="warning"
        icon="calendar"
        title={t('affected.title', { count: lessons.length })}
        message={t('affected.message')}
      />
      {lessons.map((lesson) => (
        <AffectedLessonCard key={lesson.id} lesson={lesson} />
      ))}
    </Screen>
  );
}

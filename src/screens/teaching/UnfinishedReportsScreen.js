import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnfinishedReportsQuery } from '../../api/reports';
import {
  Avatar,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  QueryView,
  Screen,
} from '../../components/kit';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';

function UnfinishedReportList({ lessons }) {
  const { t } = useTranslation('teaching');
  const navigation = useNavigation();
  const { formatLessonTime, getLessonTitle } = useLessonLabels();
  if (lessons.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={t('waiting.reportsDone')}
        actionLabel={t('common:done')}
        onAction={navigation.goBack}
      />
    );
  }
  return (
    <ListCard>
      {lessons.map((lesson) => (
        <ListRow
          key={lesson.id}
          leading={<Avatar size="small" name={getLessonTitle(lesson)} />}
          title={getLessonTitle(lesson)}
          subtitle={formatLessonTime(lesson)}
          onPress={() => navigation.navigate('LessonReportEditor', { lessonId: lesson.id })}
        />
      ))}
    </ListCard>
  );
}

export function UnfinishedReportsScreen() {
  const { t } = useTranslation('teaching');
  const query = useUnfinishedReportsQuery();
  return (
    <Screen header={<Header title={t('waiting.reportsTitle')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{(lessons) => <UnfinishedReportList lessons={lessons} />}</QueryView>
    </Screen>
  );
}

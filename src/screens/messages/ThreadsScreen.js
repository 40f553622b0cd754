import { useTranslation } from 'react-i18next';
import { useThreadsQuery } from '../../api/threads';
import { EmptyState, Header, PagedList, Screen } from '../../components/kit';
import { ThreadRow } from '../../components/messages/ThreadRow';
import { useIsTutor } from '../../hooks/lessons/useIsTutor';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function ThreadsScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const isTutor = useIsTutor();
  const query = useThreadsQuery();
  useRefetchOnFocus(query.refetch);
  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty.title')}
      message={t(isTutor ? 'empty.tutorMessage' : 'empty.studentMessage')}
      actionLabel={isTutor ? undefined : t('tutors:findTutor')}
      onAction={() => navigation.navigate('TutorBrowse')}
    />
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('title')} />}>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={(thread) => <ThreadRow thread={thread} />}
      />
    </Screen>
  );
}

import { useMessagesQuery, useThreadIdQuery } from '../../api/threads';
import { QueryScreen } from '../../components/kit';
import { Conversation } from '../../components/messages/Conversation';

function ThreadMessages({ threadId }) {
  const query = useMessagesQuery(threadId);
  return <QueryScreen query={query}>{() => <Conversation query={query} />}</QueryScreen>;
}

/** Takes one of `threadId`, `tutorId` and `studentId`. */
export function ThreadScreen({ route }) {
  return (
    <QueryScreen query={useThreadIdQuery(route.params)}>
      {(threadId) => <ThreadMessages key={threadId} threadId={threadId} />}
    </QueryScreen>
  );
}

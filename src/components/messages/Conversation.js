import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkThreadReadMutation, useMessageOutbox } from '../../api/threads';
import { EmptyState, Header, IconButton, Notice, Screen } from '../kit';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { SafetyMenu } from './SafetyMenu';

function useReadReceipt(thread, lastMessageId) {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkThreadReadMutation(thread.id);
  const hasUnread = thread.unreadCount > 0;
  useEffect(() => {
    if (isFocused && hasUnread) markRead(lastMessageId);
  }, [isFocused, hasUnread, lastMessageId, markRead]);
}

/** `query` is a loaded `useMessagesQuery`. */
export function Conversation({ query }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { thread, items } = query.data;
  const { unsentMessages, sendMessage } = useMessageOutbox(thread.id);
  const messages = [...unsentMessages, ...items];
  const { id, displayName } = thread.otherPerson;
  const name = displayName ?? t('lessons:deletedAccount');
  useReadReceipt(thread, items[0]?.id);

  const header = (
    <Header title={name} subtitle={query.isError ? t('thread.offline') : undefined}>
      {thread.role === 'student' && !thread.isClosed && (
        <IconButton
          icon="calendar-outline"
          label={t('tutors:bookLesson')}
          onPress={() => navigation.navigate('TutorDetail', { tutorId: id })}
        />
      )}
      <SafetyMenu person={{ id, name }} reportSubject={{ threadId: thread.id }} />
    </Header>
  );
  const footer = thread.isClosed ? (
    <Notice tone="neutral" icon="lock-closed" message={t('thread.closed')} />
  ) : (
    <MessageComposer onSend={sendMessage} />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {messages.length > 0 ? (
        <MessageList messages={messages} otherPersonId={id} query={query} />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('thread.emptyTitle', { name })}
          message={t('thread.emptyMessage')}
        />
      )}
    </Screen>
  );
}

import { FlatList, StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getServerNowMs } from '../../store/serverClock';
import { SPACING } from '../../theme';
import { AppText, Column, LoadingState } from '../kit';
import { MessageBubble } from './MessageBubble';

/** `messages` are newest first. Scrolling up loads the next page of `query`. */
export function MessageList({ messages, otherPersonId, query }) {
  const { formatRelativeDay } = useFormatters();
  const nowMs = getServerNowMs();
  const formatDay = (message) => formatRelativeDay(message.createdAt ?? nowMs, nowMs);

  function renderMessage({ item: message, index }) {
    const previousMessage = messages[index + 1];
    const isFirstOfDay = !previousMessage || formatDay(previousMessage) !== formatDay(message);
    return (
      <Column>
        {isFirstOfDay && (
          <AppText isCentered variant="small" color="mutedText" style={styles.day}>
            {formatDay(message)}
          </AppText>
        )}
        <MessageBubble message={message} isOwn={message.senderId !== otherPersonId} />
      </Column>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderMessage}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

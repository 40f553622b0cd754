import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { getServerNowMs } from '../../store/serverClock';
import { SPACING } from '../../theme';
import {
  AdaptiveColumn,
  AdaptiveRow,
  AppText,
  Avatar,
  Card,
  Column,
  CountBadge,
  Row,
  UserText,
} from '../kit';

const PREVIEW_LINE_COUNT = 2;

export function ThreadRow({ thread }) {
  const { t } = useTranslation('lessons');
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const { formatDate, formatRelativeDay, formatTime } = useFormatters();
  const { otherPerson, lastMessage, unreadCount } = thread;
  const { createdAt } = lastMessage;
  const name = otherPerson.displayName ?? t('deletedAccount');
  const nowMs = getServerNowMs();
  const isToday = formatDate(createdAt, 'full') === formatDate(nowMs, 'full');
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Avatar name={name} photoUrl={otherPerson.photoUrl} />
      <Column isFlexible>
        <AdaptiveRow>
          <AdaptiveColumn>
            <AppText variant="bodyStrong" numberOfLines={hasLargeText ? undefined : 1}>
              {name}
            </AppText>
          </AdaptiveColumn>
          <AppText variant="caption" color="mutedText">
            {isToday ? formatTime(createdAt) : formatRelativeDay(createdAt, nowMs)}
          </AppText>
        </AdaptiveRow>
        <Row>
          <Column isFlexible>
            <UserText
              variant="caption"
              color={unreadCount > 0 ? 'text' : 'mutedText'}
              numberOfLines={PREVIEW_LINE_COUNT}
            >
              {lastMessage.text}
            </UserText>
          </Column>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});

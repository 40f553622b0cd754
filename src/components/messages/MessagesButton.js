import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCountQuery } from '../../api/threads';
import { IconButton } from '../kit';

/** For a signed-in user only. */
export function MessagesButton() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { data: unreadCount = 0 } = useUnreadCountQuery();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Threads')}
    />
  );
}

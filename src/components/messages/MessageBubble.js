import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { AppText, Column, UserText } from '../kit';

export function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <Column style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <UserText selectable color={isOwn ? 'onHero' : 'text'}>
        {message.text}
      </UserText>
      <AppText variant="caption" color={isOwn ? 'onHeroMuted' : 'mutedText'} style={styles.time}>
        {message.createdAt ? formatTime(message.createdAt) : t('thread.sending')}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: SPACING.xs, backgroundColor: colors.hero },
  received: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  time: { alignSelf: 'flex-end', fontSize: 12 },
}));

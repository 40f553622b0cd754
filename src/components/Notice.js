import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { RADIUS, SPACING, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** An inline message with an optional action. `tone` is a key of TONES. */
export function Notice({
  title,
  message,
  MessageText = AppText,
  icon = 'information-circle',
  tone = 'primary',
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { fill, text } = TONES[tone];
  return (
    <Column gap="sm" aria-live="polite" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Row gap="md" style={styles.content}>
        {!hasLargeText && <Icon name={icon} color={text} />}
        <Column isFlexible>
          {title && (
            <AppText variant="bodyStrong" color={text}>
              {title}
            </AppText>
          )}
          <MessageText color={text}>{message}</MessageText>
        </Column>
      </Row>
      {actionLabel && <Button isCompact variant="outline" label={actionLabel} onPress={onAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.card },
  content: { alignItems: 'flex-start' },
});

import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';

export function EmptyState({ icon, tone, title, message, actionLabel, onAction }) {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="lg" style={styles.container}>
      {!hasLargeText && <IconTile isLarge icon={icon} tone={tone} />}
      <Column gap="xs">
        <AppText isCentered role="heading" variant="header">
          {title}
        </AppText>
        {message && (
          <AppText isCentered color="mutedText">
            {message}
          </AppText>
        )}
      </Column>
      {actionLabel && (
        <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  action: { minWidth: 160 },
});

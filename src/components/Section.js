import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { AdaptiveColumn, AdaptiveRow, Column } from './Layout';
import { Touchable } from './Touchable';

/** A caption with an optional text action, above its content. */
export function Section({ title, actionLabel, onAction, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="sm">
      <AdaptiveRow style={!hasLargeText && styles.heading}>
        <AdaptiveColumn>
          <AppText role="heading" variant="captionStrong" color="mutedText" style={styles.title}>
            {title}
          </AppText>
        </AdaptiveColumn>
        {actionLabel && (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="captionStrong" color="primary">
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </AdaptiveRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The heading is as tall as a touch target, and overlaps the gaps around it.
  heading: { minHeight: MIN_TARGET_SIZE, marginTop: -8, marginBottom: -12 },
  title: { textTransform: 'uppercase' },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { AppText, Column, IconTile } from '../kit';

export function BookingStatusHeading({ icon, tone, title, message, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="sm" aria-live="polite" style={styles.heading}>
      {!hasLargeText && <IconTile isLarge icon={icon} tone={tone} />}
      <AppText isCentered role="heading" variant="title">
        {title}
      </AppText>
      <AppText isCentered color="mutedText">
        {message}
      </AppText>
      {children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

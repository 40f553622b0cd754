import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button. */
export function Card({ isSelected, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isSelected && styles.selected, style]} {...containerProps} />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));

import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { Touchable } from '../kit';

/** The frame of one day or one time in the slot picker. */
export function SlotButton({ isSelected, onPress, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={useSelectionFeedback(onPress)}
      style={[styles.button, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selectedFill },
}));

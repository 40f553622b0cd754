import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `role` is "checkbox" for a toggle, "radio" for one of a set and "button" for an action. */
export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const handlePress = useSelectionFeedback(onPress);
  const color = isSelected ? 'primary' : 'text';
  const iconName = icon ?? (isSelected ? 'checkmark-circle' : null);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size="small" color={color} />}
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={color}
          numberOfLines={hasLargeText ? undefined : 1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selectedFill },
  label: { flexShrink: 1, fontSize: 14 },
}));

import { ActivityIndicator } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  tonal: 'primary',
  text: 'primary',
  gold: 'onGold',
  danger: 'onPrimary',
  dangerText: 'danger',
};

/** `variant` is a key of LABEL_COLORS. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        hasLargeText && styles.largeText,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} color={color} />}
      <AppText
        isCentered
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  // A label of several lines needs the width, and would touch fully rounded ends.
  largeText: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.hero },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary },
  tonal: { backgroundColor: colors.selectedFill },
  gold: { backgroundColor: colors.gold },
  danger: { backgroundColor: colors.danger },
}));

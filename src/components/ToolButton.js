import { StyleSheet } from 'react-native';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon above its label, sharing a toolbar's width. `activeColor` is a palette token. */
export function ToolButton({
  icon,
  label,
  isActive,
  activeColor = 'primary',
  onPress,
  ...touchableProps
}) {
  const color = isActive ? activeColor : 'text';
  return (
    <Touchable onPress={useSelectionFeedback(onPress)} style={styles.tool} {...touchableProps}>
      <Icon name={icon} size="large" color={color} />
      <AppText
        isCentered
        variant="small"
        color={color}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});

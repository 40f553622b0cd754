import { StyleSheet } from 'react-native';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Icon, Touchable } from '../kit';

// Six controls must fit side by side on a small phone.
export const MAX_CONTROL_FONT_SCALE = 1.15;

export function ToolButton({ icon, label, isActive, onPress, ...touchableProps }) {
  const color = isActive ? 'primary' : 'text';
  return (
    <Touchable onPress={useSelectionFeedback(onPress)} style={styles.tool} {...touchableProps}>
      <Icon name={icon} size="large" color={color} />
      <AppText
        isCentered
        variant="small"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});

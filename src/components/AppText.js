import { StyleSheet, Text } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { TYPOGRAPHY, useTheme } from '../theme';

// WCAG asks for text that scales to 200%.
const MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPOGRAPHY and `color` is a palette token. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  // iOS aligns text by its writing direction, not by the layout direction.
  const writingDirection = useDirection();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], writingDirection },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

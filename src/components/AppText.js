import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { TYPOGRAPHY, useTheme } from '../theme';
import { MaxFontScaleContext } from './FixedChrome';

/** `variant` is a key of TYPOGRAPHY and `color` is a palette token. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  // iOS aligns text by its writing direction, not by the layout direction.
  const writingDirection = useDirection();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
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

import { createContext, createElement, useContext } from 'react';
import { TextInput } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { MAX_FONT_SCALE, useTheme } from '../theme';

const FONT_SIZE = 16;

/** A sheet provides its own input component, which keeps the sheet above the keyboard. */
export const InputComponentContext = createContext(TextInput);

/** A themed TextInput without a frame. */
export function Input({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  // Unlike Text, a TextInput does not swap left and right in a right-to-left layout.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  return createElement(useContext(InputComponentContext), {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.mutedText,
    cursorColor: colors.primary,
    keyboardAppearance: isDark ? 'dark' : 'light',
    style: [{ color: colors.text, fontSize: FONT_SIZE, textAlign }, style],
    ...inputProps,
  });
}

import { Text } from 'react-native';
import { createStyleHook } from '../../theme';

/** Arabic in the Quran font. The reader's size setting applies instead of the system text size. */
export function QuranText({ typography, color = 'text', style, ...textProps }) {
  const styles = useStyles();
  return (
    <Text
      accessibilityLanguage="ar"
      allowFontScaling={false}
      style={[typography.textStyle, styles[color], style]}
      {...textProps}
    />
  );
}

// One style per palette token, shared by all words.
const useStyles = createStyleHook((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [token, { color, writingDirection: 'rtl' }]),
  ),
);

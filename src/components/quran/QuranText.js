import { Text } from 'react-native';
import { useTheme } from '../../theme';

/** Arabic in the Quran font. The reader's size setting applies instead of the system text size. */
export function QuranText({ typography, color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      accessibilityLanguage="ar"
      allowFontScaling={false}
      style={[typography.textStyle, { color: colors[color], writingDirection: 'rtl' }, style]}
      {...textProps}
    />
  );
}

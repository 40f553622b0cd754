import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

// The same shapes as assets/mark.svg, from which the app icons are rendered.
const PAGES_PATH = 'M22 10Q42 14 48 30V54Q34 34 13 29Z M78 10Q58 14 52 30V54Q66 34 87 29Z';
const STAND_PATH = 'M7 37L78 87 M93 37L22 87';

/** An open book on a crossed stand, for the green hero surface. */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={PAGES_PATH} fill={colors.onHero} />
        <Path d={STAND_PATH} stroke={colors.ornament} strokeWidth={8} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

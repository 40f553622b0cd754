import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

const TILE_SIZE = 52;
// A square and the same square turned by 45 degrees: an eight-pointed star.
const TILE_PATH = 'M8 8H44V44H8Z M26 0L52 26L26 52L0 26Z';
const STROKE_OPACITY = 0.14;

/** Fills its parent, behind the parent's other children. */
export function GeometricPattern() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={TILE_PATH}
              fill="none"
              stroke={colors.ornament}
              strokeOpacity={STROKE_OPACITY}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

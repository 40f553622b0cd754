import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';

const UNDERLINE_HEIGHT = 2;
const UNDERLINES = {
  major: { color: 'danger' },
  minor: { color: 'warning', dashPattern: [2, 3] },
};

/** The shape that tells a word's correction apart without colour. */
export function CorrectionMark({ kind }) {
  const { colors } = useTheme();
  if (kind === 'praise') {
    return (
      <View style={styles.star}>
        <Icon name="star" size="tiny" color="star" />
      </View>
    );
  }
  // iOS cannot draw a dotted border on one side of a view, so the underline is SVG.
  return (
    <View style={styles.underline}>
      <Svg width="100%" height={UNDERLINE_HEIGHT}>
        <Line
          x1="0"
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={colors[UNDERLINES[kind].color]}
          strokeWidth={UNDERLINE_HEIGHT}
          strokeDasharray={UNDERLINES[kind].dashPattern}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute', top: -3, left: -3 },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: UNDERLINE_HEIGHT },
});

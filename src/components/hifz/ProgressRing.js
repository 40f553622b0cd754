import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme';
import { AppText } from '../kit';

const SIZE = 84;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Rounds down, so that 100% means that nothing is left. */
export function ProgressRing({ label, count, total }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const percent = Math.floor((count * 100) / total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Svg aria-hidden width={SIZE} height={SIZE} style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Circle {...CIRCLE} stroke={colors.selectedFill} />
        <Circle
          {...CIRCLE}
          stroke={colors.primary}
          strokeDasharray={[(CIRCUMFERENCE * count) / total, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText variant="title" allowFontScaling={false}>
        {formatNumber(percent / 100, { style: 'percent' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});

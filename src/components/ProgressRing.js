import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme';
import { getProgressProps } from './ProgressBar';

/** `fraction` is from 0 to 1, the sizes are in points, and `children` are centred in the ring. */
export function ProgressRing({
  label,
  fraction,
  diameter,
  strokeWidth,
  trackColor = 'selectedFill',
  children,
}) {
  const { colors } = useTheme();
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  const size = { width: diameter, height: diameter };
  return (
    <View {...getProgressProps(label, fraction)} style={[styles.ring, size]}>
      <Svg aria-hidden {...size} style={styles.circles}>
        <Circle {...circle} stroke={colors[trackColor]} />
        <Circle
          {...circle}
          stroke={colors.primary}
          strokeDasharray={[fraction * circumference, circumference]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

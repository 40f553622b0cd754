import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../theme';

function getPercent(fraction) {
  return Math.round(fraction * 100);
}

export function getProgressProps(label, fraction) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': getPercent(fraction),
  };
}

/** `fraction` is from 0 to 1. The colours are palette tokens. */
export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'selectedFill',
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      {...getProgressProps(label, fraction)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }, style]}
    >
      <View
        style={[styles.bar, { width: `${getPercent(fraction)}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, overflow: 'hidden', borderRadius: RADIUS.full },
});

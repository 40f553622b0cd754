import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../theme';

/** `fraction` is from 0 to 1. The colours are palette tokens. */
export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'selectedFill',
  style,
}) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, overflow: 'hidden', borderRadius: RADIUS.full },
});

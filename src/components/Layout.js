import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** `gap` is a key of SPACING. `isFlexible` takes the remaining space of the parent. */
export function Column({ gap, isFlexible, style, ...viewProps }) {
  return (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

/** Lays its children out in reading order, centred vertically. */
export function Row({ gap = 'sm', isWrapping, style, ...columnProps }) {
  return (
    <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...columnProps} />
  );
}

/** Fixes the layout direction whatever the app language: Quran text is always "rtl". */
export function DirectionView({ direction, style, ...viewProps }) {
  return <View style={[{ direction }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

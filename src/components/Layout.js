import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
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

/** With large text, wraps the children that do not fit beside its AdaptiveColumn. */
export function AdaptiveRow({ style, ...rowProps }) {
  const hasLargeText = useHasLargeText();
  return <Row isWrapping={hasLargeText} style={[styles.endAligned, style]} {...rowProps} />;
}

/** The flexible child of an AdaptiveRow. With large text, it keeps most of the row's width. */
export function AdaptiveColumn({ style, ...columnProps }) {
  const hasLargeText = useHasLargeText();
  return <Column isFlexible style={[style, hasLargeText && styles.wide]} {...columnProps} />;
}

/** Fixes the layout direction whatever the app language: Quran text is always "rtl". */
export function DirectionView({ direction, style, ...viewProps }) {
  return <View style={[{ direction }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  endAligned: { justifyContent: 'flex-end' },
  wide: { minWidth: '60%' },
  wrapping: { flexWrap: 'wrap' },
});

import { ScrollView, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createStyleHook, SPACING } from '../theme';

/** The bottom bar of a screen or a sheet. With large text it scrolls beyond half their height. */
export function Footer({ bottomInset, style, ...containerProps }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, { paddingBottom: Math.max(bottomInset, SPACING.md) }];
  if (!hasLargeText)
    return <View style={[styles.footer, contentStyle, style]} {...containerProps} />;
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, styles.scrolling, style]}
      contentContainerStyle={contentStyle}
      {...containerProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  scrolling: { flexGrow: 0, maxHeight: '50%' },
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
}));

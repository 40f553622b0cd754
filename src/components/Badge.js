import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small label that is not a control. `tone` is a key of TONES. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size="tiny" color={text} />}
      <AppText variant="small" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
  },
  label: { flexShrink: 1 },
});

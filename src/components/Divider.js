import { View } from 'react-native';
import { createStyleHook, SPACING } from '../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function DiamondDivider() {
  const styles = useStyles();
  return (
    <View style={styles.ornament}>
      <View style={styles.goldLine} />
      <View style={styles.diamond} />
      <View style={styles.goldLine} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  ornament: {
    width: 200,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  goldLine: { flex: 1, height: 1, backgroundColor: colors.ornament },
  diamond: {
    width: 10,
    height: 10,
    borderWidth: 1,
    borderColor: colors.ornament,
    transform: [{ rotate: '45deg' }],
  },
}));

import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on a tinted square or, with `isLarge`, on a circle. `tone` is a key of TONES. */
export function IconTile({ icon, tone = 'primary', isLarge }) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={isLarge ? 'huge' : 'medium'} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  large: { width: 88, height: 88, borderRadius: RADIUS.full },
});

import { View } from 'react-native';
import { createStyleHook, RADIUS } from '../../theme';
import { useTajweedColors } from '../../theme/tajweedColors';

/** A dot in the colour of `colorGroup`, or a ring for a rule that has no colour. */
export function ColorSwatch({ colorGroup }) {
  const styles = useStyles();
  const color = useTajweedColors()[colorGroup];
  return <View style={[styles.swatch, color && { backgroundColor: color, borderColor: color }]} />;
}

const useStyles = createStyleHook((colors) => ({
  swatch: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
    borderColor: colors.strongBorder,
  },
}));

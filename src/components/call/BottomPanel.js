import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { FixedChrome } from '../kit';

/** Sits below the text instead of covering it, so that every word stays tappable. */
export function BottomPanel({ children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.xs);
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <FixedChrome>{children}</FixedChrome>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    maxHeight: '64%',
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import { View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, createStyleHook, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        isCentered
        variant="small"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));

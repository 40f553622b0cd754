import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  // At night a surface is almost the colour of the track.
  const selectedStyle = useTheme().isDark ? styles.tinted : styles.raised;
  const hasLargeText = useHasLargeText();
  const handleChange = useSelectionFeedback(onChange);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handleChange(option.value)}
            style={[
              styles.segment,
              hasLargeText ? styles.contentWidth : styles.equalWidth,
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              isCentered
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'primary' : 'mutedText'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: colors.subtleFill,
  },
  segment: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: colors.subtleFill,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
  raised: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.selectedFill },
  label: { fontSize: 14 },
}));

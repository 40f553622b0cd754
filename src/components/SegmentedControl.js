import { View } from 'react-native';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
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
            style={[styles.segment, isSelected && styles.selected]}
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
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.subtleFill },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: colors.subtleFill,
  },
  selected: { backgroundColor: colors.surface },
  label: { fontSize: 14 },
}));

import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText, Column, Row, Touchable } from '../kit';

// Six columns, rounded down so that the last one never wraps.
const CELL_WIDTH = '16.6%';
// Three digits must fit in a cell.
const MAX_FONT_SCALE = 1.4;

/** One button for each integer from `first` to `last`. `getLabel(number)` names a button. */
export function NumberGrid({ first, last, selectedNumber, getLabel, onSelect }) {
  const styles = useStyles();
  const numbers = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return (
    <Row isWrapping style={styles.grid}>
      {numbers.map((number) => {
        const isSelected = number === selectedNumber;
        return (
          <Touchable
            key={number}
            aria-label={getLabel(number)}
            aria-selected={isSelected}
            onPress={() => onSelect(number)}
            style={styles.cell}
          >
            <Column style={[styles.tile, isSelected && styles.selected]}>
              <AppText
                isCentered
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {number}
              </AppText>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { gap: 0, margin: -SPACING.xs },
  cell: { width: CELL_WIDTH, padding: SPACING.xs },
  tile: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.subtleFill,
  },
  selected: { backgroundColor: colors.primary },
}));

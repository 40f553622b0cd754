import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS } from '../../../theme';
import { AppText, Icon, Touchable } from '../../kit';
import { STATUS_TEXT_COLORS, useStatusStyles } from './statusStyles';

export const COLUMN_COUNT = 7;
// Rounded down, so that the last column never wraps.
const CELL_WIDTH = '14.28%';
const SELECTION_WIDTH = 2;
export const CELL_HEIGHT = MIN_TARGET_SIZE + SELECTION_WIDTH;
// Three digits must fit in a cell.
const MAX_FONT_SCALE = 1.4;

export function HeardMark({ style }) {
  return (
    <View style={[useStyles().heardMark, style]}>
      <Icon name="checkmark" size="tiny" color="onGold" />
    </View>
  );
}

/** Keep `onPress(verse)` stable, so that `memo` applies. Without it the cell is not a control. */
export const VerseCell = memo(function VerseCell({ verse, status, isHeard, isSelected, onPress }) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const statusStyles = useStatusStyles();
  const label = t(isHeard ? 'grid.heardCell' : 'grid.cell', {
    verse,
    status: t(`statuses.${status}`),
  });
  const Container = onPress ? Touchable : View;
  const roleProps = onPress
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: () => onPress(verse) }
    : { role: 'img', accessible: true };
  return (
    <Container
      aria-label={label}
      style={[styles.cell, isSelected && styles.selectedCell]}
      {...roleProps}
    >
      <View style={[styles.tile, statusStyles[status], isSelected && styles.selectedTile]}>
        <AppText
          variant="captionStrong"
          color={STATUS_TEXT_COLORS[status]}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {verse}
        </AppText>
      </View>
      {isHeard && <HeardMark style={styles.corner} />}
    </Container>
  );
});

const useStyles = createStyleHook((colors) => ({
  cell: {
    width: CELL_WIDTH,
    height: CELL_HEIGHT,
    borderWidth: SELECTION_WIDTH,
    borderRadius: RADIUS.small + SELECTION_WIDTH,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.text },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.small },
  selectedTile: { margin: SELECTION_WIDTH, borderRadius: RADIUS.small - SELECTION_WIDTH },
  heardMark: {
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.gold,
  },
  corner: { position: 'absolute', top: -SELECTION_WIDTH, end: -SELECTION_WIDTH },
}));

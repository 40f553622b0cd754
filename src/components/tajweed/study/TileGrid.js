import { Children } from 'react';
import { View } from 'react-native';
import { createStyleHook, MAX_TOOLBAR_FONT_SCALE, RADIUS, TONES, useTheme } from '../../../theme';
import { AppText, DirectionView, Touchable } from '../../kit';
import { Glyphs } from './Glyphs';

const HALF_GAP = 3;

/** Lays tiles out from right to left, as the alphabet is read. */
export function TileGrid({ columnCount, children }) {
  const styles = useStyles();
  // Rounded down, so that rounding to pixels cannot wrap a full row.
  const width = `${Math.floor(1000 / columnCount) / 10}%`;
  return (
    <DirectionView direction="rtl" style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </DirectionView>
  );
}

/** One of a set of letters or syllables. `tone`, a key of TONES, defaults to that of a selection. */
export function GlyphTile({
  text,
  caption,
  fontSize,
  isSelected,
  tone = isSelected ? 'primary' : null,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, text: color } = TONES[tone] ?? {};
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, tone && { backgroundColor: colors[fill], borderColor: colors[color] }]}
      {...touchableProps}
    >
      <Glyphs text={text} fontSize={fontSize} color={color} style={styles.glyphs} />
      {caption && (
        <AppText
          variant="small"
          color={color ?? 'mutedText'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: {
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The spaces around a wide letter may pass the tile's edges, instead of wrapping.
  glyphs: { width: '150%', maxWidth: '150%', textAlign: 'center' },
  caption: { paddingBottom: 5 },
}));

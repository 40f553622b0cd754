import { clampNumber } from '@rehal/domain/numbers';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDirection } from '../../hooks/useDirection';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { DirectionView } from '../kit';

// In points.
const ARROW_SIZE = 12;
const EDGE_MARGIN = SPACING.xs;
const MAX_WIDTH = 320;

/**
 * A bubble that points at `frame`, from `measureWord`. It opens above the frame when
 * `preferredHeight` fits there, and otherwise on the side that has more room.
 */
export function Tooltip({ frame: { x, y, width, height, viewport }, preferredHeight, children }) {
  const styles = useStyles();
  const direction = useDirection();
  const [bubbleWidth, setBubbleWidth] = useState(0);
  const spaceBelow = viewport.height - y - height;
  const isAbove = y >= Math.min(preferredHeight, spaceBelow);
  const centerX = x + width / 2;
  const maxLeft = viewport.width - EDGE_MARGIN - bubbleWidth;
  const left = clampNumber(centerX - bubbleWidth / 2, EDGE_MARGIN, maxLeft);
  const anchor = isAbove ? { bottom: viewport.height - y } : { top: y + height };
  // A translation, unlike `left`, does not change the width that the bubble is measured with.
  const placement = {
    maxHeight: (isAbove ? y : spaceBelow) - ARROW_SIZE,
    opacity: bubbleWidth > 0 ? 1 : 0,
    transform: [{ translateX: left }],
  };
  return (
    <DirectionView direction="ltr" style={styles.layer}>
      <View style={[styles.arrow, anchor, { left: centerX - ARROW_SIZE / 2 }]} />
      <View
        role="tooltip"
        onLayout={({ nativeEvent }) => setBubbleWidth(nativeEvent.layout.width)}
        style={[styles.bubble, anchor, placement]}
      >
        <ScrollView alwaysBounceVertical={false}>
          <DirectionView direction={direction} style={styles.content}>
            {children}
          </DirectionView>
        </ScrollView>
      </View>
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    backgroundColor: colors.inverseSurface,
    transform: [{ rotate: '45deg' }],
  },
  bubble: {
    position: 'absolute',
    minWidth: 72,
    maxWidth: MAX_WIDTH,
    marginVertical: ARROW_SIZE / 2,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
  },
  content: { padding: SPACING.sm },
}));

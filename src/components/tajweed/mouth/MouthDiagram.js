import { ARTICULATION_POINTS, POINT_NUMBERS } from '@rehal/domain/courses/articulationPoints';
import { LETTER_CHARACTERS } from '@rehal/domain/tajweed/alphabet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, useTheme } from '../../../theme';
import { DirectionView, Touchable } from '../../kit';
import { Glyphs } from '../study/Glyphs';
import { VIEW_BOX } from './anatomy';
import { MouthIllustration } from './MouthIllustration';
import { POINT_LAYOUT, RESTING_POSE } from './pointLayout';

const GHUNNAH_LABEL = 'غنة';
const LABEL_FONT_SIZE = 18;
// In points. A label with three letters is wider than a touch target.
const WIDE_LABEL_WIDTH = 68;
const POINT_TARGET_SIZE = 22;

/** Centres a view of the given size, in points, on `[x, y]` of the drawing. */
function getCenteredFrame([x, y], width, height) {
  return {
    position: 'absolute',
    left: `${(100 * (x - VIEW_BOX.x)) / VIEW_BOX.width}%`,
    top: `${(100 * (y - VIEW_BOX.y)) / VIEW_BOX.height}%`,
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

function PointMarker({ pointNumber, isSelected }) {
  const { colors } = useTheme();
  const {
    position: [x, y],
    label: [labelX, labelY],
  } = POINT_LAYOUT[pointNumber];
  const color = isSelected ? colors.primary : colors.mutedText;
  return (
    <G>
      <Line
        x1={labelX}
        y1={labelY}
        x2={x}
        y2={y}
        stroke={color}
        strokeWidth={isSelected ? 2 : 0.7}
        opacity={isSelected ? 1 : 0.5}
      />
      {isSelected && <Circle cx={x} cy={y} r={14} fill={color} opacity={0.25} />}
      <Circle cx={x} cy={y} r={isSelected ? 5.5 : 3} fill={color} stroke={colors.surface} />
    </G>
  );
}

function PointLabel({ pointNumber, isSelected, ...touchableProps }) {
  const { t } = useTranslation('courses');
  const styles = useStyles();
  const { letterIds } = ARTICULATION_POINTS[pointNumber];
  const text = letterIds.map((letterId) => LETTER_CHARACTERS[letterId]).join(' ') || GHUNNAH_LABEL;
  const width = letterIds.length === 3 ? WIDE_LABEL_WIDTH : MIN_TARGET_SIZE;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`points.${pointNumber}`)}
      style={[
        styles.target,
        getCenteredFrame(POINT_LAYOUT[pointNumber].label, width, MIN_TARGET_SIZE),
      ]}
      {...touchableProps}
    >
      <View style={[styles.label, isSelected && styles.selectedLabel]}>
        <Glyphs
          text={text}
          fontSize={LABEL_FONT_SIZE}
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.labelText}
        />
      </View>
    </Touchable>
  );
}

/** The tongue, lips and soft palate take the position of the selected point. */
export function MouthDiagram({ selectedNumber, selectedRef, onSelect }) {
  const styles = useStyles();
  const { x, y, width, height } = VIEW_BOX;
  return (
    <DirectionView direction="ltr" style={styles.diagram}>
      <Svg aria-hidden viewBox={`${x} ${y} ${width} ${height}`} style={StyleSheet.absoluteFill}>
        <MouthIllustration {...RESTING_POSE} {...POINT_LAYOUT[selectedNumber].pose} />
        {POINT_NUMBERS.map((number) => (
          <PointMarker key={number} pointNumber={number} isSelected={number === selectedNumber} />
        ))}
      </Svg>
      {/* The points lie too close together for full touch targets, which their labels provide. */}
      {POINT_NUMBERS.map((number) => (
        <Pressable
          key={number}
          ref={number === selectedNumber ? selectedRef : null}
          aria-hidden
          tabIndex={-1}
          onPress={() => onSelect(number)}
          style={getCenteredFrame(
            POINT_LAYOUT[number].position,
            POINT_TARGET_SIZE,
            POINT_TARGET_SIZE,
          )}
        />
      ))}
      {POINT_NUMBERS.map((number) => (
        <PointLabel
          key={number}
          pointNumber={number}
          isSelected={number === selectedNumber}
          onPress={() => onSelect(number)}
        />
      ))}
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  diagram: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.hero,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { justifyContent: 'center' },
  label: {
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.full,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  selectedLabel: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The font leaves room above for vowel marks, which these letters do not have.
  labelText: { top: -3, width: '150%', maxWidth: '150%', textAlign: 'center' },
}));

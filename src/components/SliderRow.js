import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Column, DirectionView, Row } from './Layout';

// The native sliders report single-precision values, such as 1.2000000476837158.
const MAX_FRACTION_DIGITS = 3;

/** `valueText` replaces the displayed number, and `color` is a palette token. */
export function SliderRow({
  label,
  value,
  valueText = String(value),
  min,
  max,
  step = 1,
  color = 'primary',
  onChange,
}) {
  const { colors } = useTheme();
  const direction = useDirection();
  return (
    <Column style={styles.row}>
      <Row aria-hidden>
        <Column isFlexible>
          <AppText variant="bodyStrong">{label}</AppText>
        </Column>
        <AppText color="mutedText">{valueText}</AppText>
      </Row>
      <DirectionView direction="ltr">
        <Slider
          accessibilityLabel={`${label}, ${valueText}`}
          inverted={direction === 'rtl'}
          tapToSeek
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={(rawValue) => onChange(Number(rawValue.toFixed(MAX_FRACTION_DIGITS)))}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.strongBorder}
          thumbTintColor={colors[color]}
          style={styles.slider}
        />
      </DirectionView>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
  slider: { height: MIN_TARGET_SIZE },
});

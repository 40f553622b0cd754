import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';

const SIZE = 40;
const STAR_PATH =
  'M20 1L25.6 6.6H33.4V14.4L39 20L33.4 25.6V33.4H25.6L20 39L14.4 33.4H6.6V25.6L1 20L6.6 14.4V6.6H14.4Z';

const StarOutline = memo(function StarOutline() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Path d={STAR_PATH} fill={colors.selectedFill} stroke={colors.ornament} />
    </Svg>
  );
});

/** A surah, juz or page number in an eight-pointed star. */
export function NumberStar({ number }) {
  return (
    <View style={styles.star}>
      <StarOutline />
      <AppText variant="small" color="primary" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});

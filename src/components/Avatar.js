import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { RADIUS, TONES, useTheme } from '../theme';
import { AppText } from './AppText';

const DIAMETERS = { small: 38, medium: 46, large: 56, huge: 76 };
const TONE_NAMES = ['primary', 'rose', 'audio', 'accent'];
const FONT_SIZE_RATIO = 0.34;
const MAX_INITIAL_COUNT = 2;
// Keeps two Arabic initials from joining into a word.
const ZERO_WIDTH_NON_JOINER = '\u200c';
// The Arabic definite article, which would give most surnames the same initial.
const ARTICLE_PATTERN = /^(ال|al-)(?=.{3})/i;

function getInitials(name) {
  const words = name.split(' ').slice(0, MAX_INITIAL_COUNT);
  return words
    .map((word) => word.replace(ARTICLE_PATTERN, ''))
    .map(([firstCharacter]) => firstCharacter)
    .join(ZERO_WIDTH_NON_JOINER)
    .toUpperCase();
}

function getTone(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[TONE_NAMES[codePointSum % TONE_NAMES.length]];
}

/** `photoUrl` is a path on the server. The initials show until the photo has loaded. */
export function Avatar({ name, photoUrl, size = 'medium' }) {
  const { colors } = useTheme();
  const { serverUrl } = useServices();
  const { fill, text } = getTone(name);
  const diameter = DIAMETERS[size];
  const textStyle = { fontSize: diameter * FONT_SIZE_RATIO, lineHeight: diameter };
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[fill] }]}
    >
      <AppText isCentered variant="header" color={text} allowFontScaling={false} style={textStyle}>
        {getInitials(name)}
      </AppText>
      {photoUrl && <Image source={{ uri: serverUrl + photoUrl }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { overflow: 'hidden', borderRadius: RADIUS.full },
});

import { decodeSegments } from '@rehal/domain/tajweed/colorSegments';
import { StyleSheet, View } from 'react-native';
import { useTajweedColors } from '../../theme/tajweedColors';
import { QuranText } from './QuranText';

const NO_BREAK_SPACE = '\u00a0';
// In points, on each side. A platform may round a word's width up, and the word must not wrap.
const WIDTH_TOLERANCE = 4;

/** Android clips a glyph that overhangs the edge of its Text, whatever the padding. */
export function padGlyphs(text) {
  return NO_BREAK_SPACE + text + NO_BREAK_SPACE;
}

/** Each colour is a copy of the whole word, clipped to a rectangle from the content build. */
function ColoredGlyphs({ text, encodedSegments, typography, style, ...textProps }) {
  const tajweedColors = useTajweedColors();
  const { wordWidth, segments } = decodeSegments(encodedSegments, typography.textStyle);
  // Every copy has the same frame, so that their glyphs coincide.
  const frame = { width: Math.ceil(wordWidth) + 2 * WIDTH_TOLERANCE, textAlign: 'center' };
  const frameLeft = (wordWidth - frame.width) / 2;

  return (
    <View style={[styles.word, { width: wordWidth }, style]}>
      <QuranText typography={typography} style={frame} {...textProps}>
        {text}
      </QuranText>
      {segments.map(({ colorGroup, ...clip }, index) => (
        <View key={index} aria-hidden style={[styles.clip, clip]}>
          <QuranText
            typography={typography}
            style={[
              styles.copy,
              frame,
              { left: frameLeft - clip.left, top: -clip.top, color: tajweedColors[colorGroup] },
            ]}
          >
            {text}
          </QuranText>
        </View>
      ))}
    </View>
  );
}

/** A word's letters, always in one Text: splitting a word breaks letter joining on Android. */
export function WordGlyphs({ word, typography, ...textProps }) {
  const text = padGlyphs(word.text[typography.script]);
  if (typography.showTajweed && word.tajweedSegments) {
    return (
      <ColoredGlyphs
        text={text}
        encodedSegments={word.tajweedSegments}
        typography={typography}
        {...textProps}
      />
    );
  }
  return (
    <QuranText typography={typography} {...textProps}>
      {text}
    </QuranText>
  );
}

const styles = StyleSheet.create({
  word: { alignItems: 'center' },
  clip: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  copy: { position: 'absolute' },
});

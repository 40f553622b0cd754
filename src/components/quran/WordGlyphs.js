import { QuranText } from './QuranText';

// Android clips a glyph that overhangs the edge of its Text, whatever the padding.
const NO_BREAK_SPACE = '\u00a0';

/** A word's letters, always in one Text: splitting a word breaks letter joining on Android. */
export function WordGlyphs({ word, typography, ...textProps }) {
  return (
    <QuranText typography={typography} {...textProps}>
      {NO_BREAK_SPACE + word.text[typography.script] + NO_BREAK_SPACE}
    </QuranText>
  );
}

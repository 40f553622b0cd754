import { SCRIPT_METRICS } from '@rehal/domain/readerPreferences';
import { Text, View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { ORNAMENT_COLORS, Ornament } from '../../quran/Ornament';
import { QuranText } from '../../quran/QuranText';
import { WordGlyphs } from '../../quran/WordGlyphs';

/**
 * The whole line is one Text, so a page turn lays out 15 views instead of about 140. A fragment
 * ends only between items: splitting a word would break letter joining on Android.
 */
function PlainLine({ line: { items, spaceCount }, style, ...textProps }) {
  const styles = useStyles();
  const gap = ' '.repeat(spaceCount);
  const fragments = [];
  let wordText = '';
  items.forEach(({ kind, text }, index) => {
    if (index > 0) wordText += gap;
    if (kind === 'word') {
      wordText += text;
      return;
    }
    fragments.push(
      wordText,
      <Text key={fragments.length} style={styles[kind]}>
        {text}
      </Text>,
    );
    wordText = '';
  });
  return (
    <QuranText style={[styles.plainLine, style]} {...textProps}>
      {[...fragments, wordText]}
    </QuranText>
  );
}

/** Colours are clipped copies of single words, so each item is a view. */
function ColoredLine({ line: { items, textWidth, scaleX }, typography, style, ...viewProps }) {
  const styles = useStyles();
  // Cancels the space on each side of an item's glyphs, which still overhang unclipped.
  const margin = -SCRIPT_METRICS[typography.script].spaceWidth * typography.fontSize;
  const itemProps = { typography, style: { marginHorizontal: margin } };
  return (
    <View style={[styles.coloredLine, { width: textWidth / scaleX }, style]} {...viewProps}>
      {items.map(({ kind, text, word }, index) =>
        kind === 'word' ? (
          <WordGlyphs key={index} word={word} {...itemProps} />
        ) : (
          <Ornament key={index} kind={kind} text={text} {...itemProps} />
        ),
      )}
    </View>
  );
}

/** One `line` of text from `layOutPage`. */
export function PrintedTextLine({ style, ...lineProps }) {
  const { line, typography } = lineProps;
  const Line = typography.showTajweed ? ColoredLine : PlainLine;
  return (
    <Line
      testID={`line-${line.lineNumber}`}
      style={[style, { transform: [{ scaleX: line.scaleX }] }]}
      {...lineProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  // Wider than any line before its scale applies, so that none wraps.
  plainLine: { width: '150%', textAlign: 'center' },
  coloredLine: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  marker: { color: colors[ORNAMENT_COLORS.marker] },
  quarterMark: { color: colors[ORNAMENT_COLORS.quarterMark] },
}));

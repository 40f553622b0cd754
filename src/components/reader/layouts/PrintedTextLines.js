// The two ways to draw a `line` of text from `layOutPage`.
import { SCRIPT_METRICS } from '@rehal/domain/readerPreferences';
import { Text, View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { ORNAMENT_COLORS, Ornament } from '../../quran/Ornament';
import { WordGlyphs } from '../../quran/WordGlyphs';

/** A fragment ends only between items: splitting a word would break letter joining on Android. */
function renderFragments({ items, spaceCount }, styles) {
  const gap = ' '.repeat(spaceCount);
  const fragments = [];
  let pendingText = '';
  items.forEach(({ kind, text }, index) => {
    if (index > 0) pendingText += gap;
    if (kind === 'word') {
      pendingText += text;
      return;
    }
    fragments.push(
      pendingText,
      <Text key={fragments.length} style={styles[kind]}>
        {text}
      </Text>,
    );
    pendingText = '';
  });
  return [...fragments, pendingText];
}

/** The whole line is one Text, so a page turn lays out 15 views instead of about 140. */
export function PlainLine({ line, typography, style, accessibilityProps }) {
  const styles = useStyles();
  return (
    <Text
      testID={`line-${line.lineNumber}`}
      allowFontScaling={false}
      style={[typography.textStyle, styles.plainLine, style]}
      {...accessibilityProps}
    >
      {renderFragments(line, styles)}
    </Text>
  );
}

/** Colours are clipped copies of single words, so each item is a view. */
export function ColoredLine({ line, typography, style, accessibilityProps }) {
  const styles = useStyles();
  // Cancels the space on each side of an item's glyphs, which still overhang unclipped.
  const margin = -SCRIPT_METRICS[typography.script].spaceWidth * typography.fontSize;
  const itemProps = { typography, style: { marginHorizontal: margin } };
  return (
    <View
      testID={`line-${line.lineNumber}`}
      style={[styles.coloredLine, { width: line.textWidth / line.scaleX }, style]}
      {...accessibilityProps}
    >
      {line.items.map(({ kind, text, word }, index) =>
        kind === 'word' ? (
          <WordGlyphs key={index} word={word} {...itemProps} />
        ) : (
          <Ornament key={index} kind={kind} text={text} {...itemProps} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Wider than any line before its scale applies, so that none wraps.
  plainLine: { width: '150%', textAlign: 'center', writingDirection: 'rtl', color: colors.text },
  coloredLine: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  marker: { color: colors[ORNAMENT_COLORS.marker] },
  quarterMark: { color: colors[ORNAMENT_COLORS.quarterMark] },
}));

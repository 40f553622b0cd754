import { memo } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS } from '../../theme';
import { Touchable } from '../Touchable';
import { WordGlyphs } from './WordGlyphs';

/**
 * `highlight` is "active", "major", "minor" or "praise". `isHidden` keeps the word's space but
 * shows a blank. The handlers receive the word; keep them stable, so that `memo` applies.
 * `children` appear below the word.
 */
export const QuranWord = memo(function QuranWord({
  word,
  typography,
  highlight,
  isHidden,
  label,
  onPress,
  onLongPress,
  children,
}) {
  const styles = useStyles();
  const style = [styles.word, isHidden && styles.blank, styles[highlight]];
  const content = (
    <>
      <WordGlyphs
        aria-hidden={isHidden}
        word={word}
        typography={typography}
        style={isHidden && styles.invisible}
      />
      {children}
    </>
  );
  if (!onPress)
    return (
      <View testID={`word-${word.wordKey}`} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      testID={`word-${word.wordKey}`}
      aria-label={label}
      onPress={() => onPress(word)}
      onLongPress={onLongPress && (() => onLongPress(word))}
      style={style}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  word: { alignItems: 'center', borderRadius: RADIUS.small },
  blank: { backgroundColor: colors.subtleFill },
  invisible: { opacity: 0 },
  active: { backgroundColor: colors.highlightFill },
  major: { backgroundColor: colors.dangerFill },
  minor: { backgroundColor: colors.warningFill },
  praise: { backgroundColor: colors.selectedFill },
}));

import { memo } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS } from '../../theme';
import { Touchable } from '../Touchable';
import { CorrectionMark } from './CorrectionMark';
import { WordGlyphs } from './WordGlyphs';

const CORRECTION_HIGHLIGHTS = ['major', 'minor', 'praise'];

/**
 * `highlight` is "active", "verse" (the word's verse is active), "major", "minor" or "praise".
 * `isHidden` keeps the word's space but shows a blank. The handlers receive the word; keep them
 * stable, so that `memo` applies. `children` appear below the letters.
 */
export const QuranWord = memo(function QuranWord({
  word,
  typography,
  highlight,
  isHidden,
  label,
  onPress,
  onLongPress,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    'aria-label': label,
    onPress: () => onPress(word),
    onLongPress: onLongPress && (() => onLongPress(word)),
  };
  return (
    <Container
      testID={`word-${word.wordKey}`}
      aria-selected={highlight === 'active'}
      style={[styles.word, isHidden && styles.blank, styles[highlight], style]}
      {...pressProps}
      {...viewProps}
    >
      <WordGlyphs
        aria-hidden={isHidden}
        word={word}
        typography={typography}
        style={isHidden && styles.invisible}
      />
      {children}
      {CORRECTION_HIGHLIGHTS.includes(highlight) && <CorrectionMark kind={highlight} />}
    </Container>
  );
});

const UNDERLINED = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

const useStyles = createStyleHook((colors) => ({
  word: { alignItems: 'center', borderRadius: RADIUS.small },
  blank: { backgroundColor: colors.subtleFill },
  invisible: { opacity: 0 },
  active: { backgroundColor: colors.highlightFill },
  verse: { borderRadius: 0, backgroundColor: colors.subtleFill },
  major: { ...UNDERLINED, backgroundColor: colors.dangerFill },
  minor: { ...UNDERLINED, backgroundColor: colors.warningFill },
  praise: { backgroundColor: colors.selectedFill },
}));

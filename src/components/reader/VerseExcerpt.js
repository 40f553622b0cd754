import { useQuranTypography } from '../../hooks/useQuranTypography';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { DirectionView } from '../kit';
import { QuranText } from '../quran/QuranText';
import { Excerpt } from './Excerpt';

const TYPOGRAPHY_OVERRIDES = { fontSize: 22, spacing: 1 };

/** A verse, or its first `maxWordCount` words, at the top of a sheet. */
export function VerseExcerpt({ verse, maxWordCount = verse.words.length }) {
  const styles = useStyles();
  const typography = useQuranTypography(TYPOGRAPHY_OVERRIDES);
  return (
    <DirectionView direction="rtl" style={styles.excerpt}>
      <QuranText typography={typography} style={styles.text}>
        <Excerpt
          words={verse.words.map((word) => word.text[typography.script])}
          maxWordCount={maxWordCount}
        />
      </QuranText>
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  excerpt: { padding: SPACING.sm, borderRadius: RADIUS.card, backgroundColor: colors.background },
  text: { textAlign: 'center' },
}));

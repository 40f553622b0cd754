import { ScrollView, useWindowDimensions } from 'react-native';
import { useTranslatedVersesQuery } from '../../../data/translatedVerses';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { createStyleHook, SPACING } from '../../../theme';
import { Card, QueryView } from '../../kit';
import { QuranWord } from '../../quran/QuranWord';
import { WordFlow } from '../../quran/WordFlow';
import { VerseCaptions, WordCaptions } from '../layouts/VerseCaptions';

// A short verse with several Tajweed rules.
const SAMPLE_VERSE_KEY = '113:2';
// A fixed share of the window, so that the sliders stay still while the text grows.
const HEIGHT_FRACTION = 0.21;
const LARGE_TEXT_HEIGHT_FRACTION = 0.32;

export function ReaderPreview({ settings }) {
  const styles = useStyles();
  const heightFraction = useHasLargeText() ? LARGE_TEXT_HEIGHT_FRACTION : HEIGHT_FRACTION;
  const height = useWindowDimensions().height * heightFraction;
  const typography = useQuranTypography();
  const query = useTranslatedVersesQuery({ firstVerseKey: SAMPLE_VERSE_KEY });
  const { layout } = settings;

  function renderWord(word) {
    return (
      <QuranWord word={word} typography={typography}>
        {layout === 'word' && <WordCaptions word={word} settings={settings} />}
      </QuranWord>
    );
  }

  return (
    <Card
      testID="reader-preview"
      style={[styles.card, layout === 'page' && styles.page, { height }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={query}>
          {(verses) => (
            <>
              <WordFlow
                isCentered={layout !== 'card'}
                verses={verses}
                typography={typography}
                renderWord={renderWord}
              />
              {layout === 'card' && <VerseCaptions verse={verses[0]} settings={settings} />}
            </>
          )}
        </QueryView>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm, padding: 0, overflow: 'hidden' },
  page: { borderColor: colors.ornament },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));

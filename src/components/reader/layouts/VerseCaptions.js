import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { PixelRatio, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../../kit';
import { ContentText } from '../../quran/ContentText';

// In points at the default text size. A longer meaning wraps instead of pushing its neighbours apart.
const MAX_MEANING_WIDTH = 120;

/** The transliteration and translation below a verse, as far as `settings` show them. */
export function VerseCaptions({ verse, settings }) {
  return (
    <>
      {settings.showTranslit && (
        <ContentText language={DEFAULT_LANGUAGE} color="accentText" style={styles.transliteration}>
          {verse.words.map((word) => word.transliteration).join(' ')}
        </ContentText>
      )}
      {settings.showTranslation && (
        <ContentText language={verse.translationLanguage}>{verse.translation}</ContentText>
      )}
    </>
  );
}

/** The transliteration and meaning below a word, as far as `settings` show them. */
export function WordCaptions({ word, settings }) {
  return (
    <>
      {settings.showTranslit && (
        <AppText
          variant="caption"
          color="accentText"
          style={[styles.transliteration, styles.wordCaption]}
        >
          {word.transliteration}
        </AppText>
      )}
      {settings.showTranslation && (
        <ContentText
          isCentered
          language={word.meaningLanguage}
          variant="caption"
          style={[
            styles.wordCaption,
            styles.meaning,
            { maxWidth: MAX_MEANING_WIDTH * PixelRatio.getFontScale() },
          ]}
        >
          {word.meaning}
        </ContentText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transliteration: { fontStyle: 'italic', writingDirection: 'ltr' },
  wordCaption: { paddingHorizontal: SPACING.sm },
  meaning: { paddingBottom: SPACING.sm },
});

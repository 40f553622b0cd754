import { useNavigation } from '@react-navigation/native';
import { findMatchingWordIndexes, normalizeVerseText } from '@rehal/domain/search/verseSearch';
import { StyleSheet } from 'react-native';
import { useTranslatedVersesQuery } from '../../data/translatedVerses';
import { useVersesQuery } from '../../data/verses';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { SPACING } from '../../theme';
import { AppText, DirectionView, Touchable } from '../kit';
import { ContentText } from '../quran/ContentText';
import { QuranText } from '../quran/QuranText';
import { Excerpt } from './Excerpt';

const TYPOGRAPHY_OVERRIDES = { fontSize: 22, spacing: 1 };
// In words: the text that matched, and the other text beside it.
const EXCERPT_LENGTHS = { match: 18, context: 6 };

function MatchText({ verse, match: { edition, verseIndex }, query }) {
  const typography = useQuranTypography(TYPOGRAPHY_OVERRIDES);
  const isQuranMatch = edition.kind === 'quran';
  const quranWords = verse.words.map((word) => word.text[typography.script]);
  const translationWords = verse.translation.split(' ');
  const matchingIndexes = findMatchingWordIndexes(
    query,
    isQuranMatch
      ? edition.searchTexts[verseIndex].split(' ')
      : translationWords.map(normalizeVerseText),
  );
  const matchProps = { matchingIndexes, maxWordCount: EXCERPT_LENGTHS.match };
  const contextProps = { maxWordCount: EXCERPT_LENGTHS.context };
  return (
    <>
      <DirectionView direction="rtl">
        <QuranText typography={typography}>
          <Excerpt words={quranWords} {...(isQuranMatch ? matchProps : contextProps)} />
        </QuranText>
      </DirectionView>
      <ContentText language={verse.translationLanguage} color={isQuranMatch ? 'mutedText' : 'text'}>
        <Excerpt words={translationWords} {...(isQuranMatch ? contextProps : matchProps)} />
      </ContentText>
    </>
  );
}

/** A verse that `searchVerses` found, with the matching words marked. */
export function VerseMatchRow({ verseKey, match, query }) {
  const navigation = useNavigation();
  const { formatVerseRange } = useVerseLabels();
  const range = { firstVerseKey: verseKey };
  const isEnglishMatch = match.edition.kind === 'english';
  const englishQuery = useVersesQuery(range, { enabled: isEnglishMatch });
  const translatedQuery = useTranslatedVersesQuery(range, { enabled: !isEnglishMatch });
  const verse = (isEnglishMatch ? englishQuery : translatedQuery).data?.[0];
  return (
    <Touchable onPress={() => navigation.navigate('Reader', { verseKey })} style={styles.row}>
      <AppText variant="captionStrong" color="primary">
        {formatVerseRange(range)}
      </AppText>
      {verse && <MatchText verse={verse} match={match} query={query} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 112, gap: SPACING.xs, paddingVertical: SPACING.md },
});

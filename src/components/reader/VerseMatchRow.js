import { useNavigation } from '@react-navigation/native';
import { findMatchingWordIndexes, normalizeVerseText } from '@rehal/domain/search/verseSearch';
import { Fragment } from 'react';
import { Text } from 'react-native';
import { useTranslatedVersesQuery } from '../../data/translatedVerses';
import { useVersesQuery } from '../../data/verses';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { createStyleHook, SPACING } from '../../theme';
import { AppText, DirectionView, Touchable } from '../kit';
import { ContentText } from '../quran/ContentText';
import { QuranText } from '../quran/QuranText';

const TYPOGRAPHY_OVERRIDES = { fontSize: 22, spacing: 1 };
// An excerpt starts this many words before the first match.
const LEADING_WORD_COUNT = 5;
const MATCH_LINE_COUNT = 3;

/** Spans break only at spaces, because splitting a word breaks letter joining on Android. */
function Excerpt({ words, matchingIndexes }) {
  const styles = useStyles();
  const startIndex = Math.max(0, (matchingIndexes[0] ?? 0) - LEADING_WORD_COUNT);
  return (
    <>
      {startIndex > 0 && <AppText color="mutedText">… </AppText>}
      {words.slice(startIndex).map((word, offset) => (
        <Fragment key={offset}>
          {matchingIndexes.includes(startIndex + offset) ? (
            <Text testID="match" style={styles.match}>
              {word}
            </Text>
          ) : (
            word
          )}{' '}
        </Fragment>
      ))}
    </>
  );
}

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
  return (
    <>
      <DirectionView direction="rtl">
        <QuranText typography={typography} numberOfLines={isQuranMatch ? MATCH_LINE_COUNT : 1}>
          <Excerpt words={quranWords} matchingIndexes={isQuranMatch ? matchingIndexes : []} />
        </QuranText>
      </DirectionView>
      <ContentText
        language={verse.translationLanguage}
        color={isQuranMatch ? 'mutedText' : 'text'}
        numberOfLines={isQuranMatch ? 1 : MATCH_LINE_COUNT}
      >
        <Excerpt words={translationWords} matchingIndexes={isQuranMatch ? [] : matchingIndexes} />
      </ContentText>
    </>
  );
}

/** A verse that `searchVerses` found, with the matching words marked. */
export function VerseMatchRow({ verseKey, match, query }) {
  const styles = useStyles();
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

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: 112, gap: SPACING.xs, paddingVertical: SPACING.md },
  match: { backgroundColor: colors.highlightFill },
}));

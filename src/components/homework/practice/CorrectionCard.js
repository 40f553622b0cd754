import { mapWordHighlights } from '@rehal/domain/corrections';
import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { StyleSheet } from 'react-native';
import { useWordRulesQuery } from '../../../data/tajweedSpans';
import { useVersesQuery } from '../../../data/verses';
import { useCorrectionLabels } from '../../../hooks/reports/useCorrectionLabels';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { AppText, Card, Column, Row, UserText } from '../../kit';
import { QuranWord } from '../../quran/QuranWord';
import { WordFlow } from '../../quran/WordFlow';
import { CorrectedWord } from '../../reports/CorrectedWord';

const WORD_FONT_SIZE = 38;

function CorrectedVerse({ correction }) {
  const typography = useQuranTypography();
  const { data: verses = [] } = useVersesQuery({
    firstVerseKey: getVerseKeyOfWord(correction.wordKey),
  });
  const highlights = mapWordHighlights([correction]);
  const renderWord = (word) => (
    <QuranWord word={word} typography={typography} highlight={highlights[word.wordKey]} />
  );
  return <WordFlow isCentered verses={verses} typography={typography} renderWord={renderWord} />;
}

/** The corrected word, with the tutor's note and the reason for its rule. */
export function CorrectionCard({ correction, showsVerse }) {
  const { getCorrectionTitle, describeCorrection } = useCorrectionLabels();
  const { explainSpan } = useRuleLabels();
  const { data: spans } = useWordRulesQuery(correction.wordKey);
  const span = spans?.find(({ ruleId }) => ruleId === correction.ruleId);
  return (
    <Card>
      {showsVerse ? (
        <CorrectedVerse correction={correction} />
      ) : (
        <Row style={styles.word}>
          <CorrectedWord correction={correction} fontSize={WORD_FONT_SIZE} />
        </Row>
      )}
      <Column gap="xs">
        <Row isWrapping style={styles.title}>
          <AppText isCentered variant="header">
            {getCorrectionTitle(correction)}
          </AppText>
          <AppText isCentered variant="caption" color="mutedText">
            {describeCorrection(correction)}
          </AppText>
        </Row>
        {Boolean(correction.note) && <UserText isCentered>{correction.note}</UserText>}
        {span && (
          <AppText isCentered color="mutedText">
            {explainSpan(span)}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  word: { minHeight: 2 * WORD_FONT_SIZE, justifyContent: 'center' },
  title: { justifyContent: 'center', rowGap: 0 },
});

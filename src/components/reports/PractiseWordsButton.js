import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWordRulesQuery } from '../../data/tajweedSpans';
import { useCorrectionLabels } from '../../hooks/reports/useCorrectionLabels';
import { useRuleLabels } from '../../hooks/tajweed/useRuleLabels';
import { AppText, Button, Column, IconButton, Row, Sheet } from '../kit';
import { UserText } from '../messages/UserText';
import { RecordAndCompare } from '../tajweed/RecordAndCompare';
import { CorrectedWord } from './CorrectedWord';

const WORD_FONT_SIZE = 38;

function CorrectionAdvice({ correction }) {
  const { getCorrectionTitle } = useCorrectionLabels();
  const { explainSpan } = useRuleLabels();
  const { data: spans } = useWordRulesQuery(correction.wordKey);
  const span = spans?.find(({ ruleId }) => ruleId === correction.ruleId);
  return (
    <Column gap="xs">
      <AppText isCentered variant="header">
        {getCorrectionTitle(correction)}
      </AppText>
      {Boolean(correction.note) && <UserText isCentered>{correction.note}</UserText>}
      {span && (
        <AppText isCentered color="mutedText">
          {explainSpan(span)}
        </AppText>
      )}
    </Column>
  );
}

/** Steps through `corrections`, which must not be empty: hear the word, record it and compare. */
export function PractiseWordsButton({ corrections }) {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const [chosenIndex, setChosenIndex] = useState(0);
  const lastIndex = corrections.length - 1;
  const index = Math.min(chosenIndex, lastIndex);
  const correction = corrections[index];
  return (
    <>
      <Button icon="mic" label={t('report.practise')} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t('report.wordPosition', { number: index + 1, total: corrections.length })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Row style={styles.wordRow}>
          <IconButton
            icon="chevron-back"
            label={t('common:previous')}
            isDisabled={index === 0}
            onPress={() => setChosenIndex(index - 1)}
          />
          <CorrectedWord correction={correction} fontSize={WORD_FONT_SIZE} />
          <IconButton
            icon="chevron-forward"
            label={t('common:next')}
            isDisabled={index === lastIndex}
            onPress={() => setChosenIndex(index + 1)}
          />
        </Row>
        <CorrectionAdvice correction={correction} />
        <RecordAndCompare passage={{ wordKey: correction.wordKey }} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  wordRow: { minHeight: 2 * WORD_FONT_SIZE, justifyContent: 'space-between' },
});

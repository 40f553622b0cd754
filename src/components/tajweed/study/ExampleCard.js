import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { createStyleHook, RADIUS, SPACING } from '../../../theme';
import { AppText, Card, Column, IconButton, Row, Touchable } from '../../kit';
import { PlayButton } from '../PlayButton';
import { PracticeSheet } from '../recording/PracticeSheet';
import { CourseText } from './CourseText';
import { ExampleWords } from './ExampleWords';

function ExampleTitle({ example: { words, span, note } }) {
  const { getRuleName } = useRuleLabels();
  const { formatVerseRange } = useVerseLabels();
  return (
    <Column isFlexible>
      {span && !note && <AppText variant="bodyStrong">{getRuleName(span.ruleId)}</AppText>}
      <AppText variant="captionStrong" color="accentText">
        {formatVerseRange({ firstVerseKey: getVerseKeyOfWord(words[0].wordKey) })}
      </AppText>
    </Column>
  );
}

function ExampleExplanation({ example: { span, note } }) {
  const { explainSpan } = useRuleLabels();
  if (note) return <CourseText color="mutedText">{note}</CourseText>;
  return span && <AppText color="mutedText">{explainSpan(span)}</AppText>;
}

/** `item` is the example's name in `selection`. */
export function ExampleCard({ example, item, selection, canRecord }) {
  const { t } = useTranslation('tajweed');
  const styles = useStyles();
  const player = usePassagePlayer();
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const { words, passage } = example;
  const isSelected = selection.item === item;
  return (
    <Card ref={isSelected ? selection.itemRef : null} isSelected={isSelected} style={styles.card}>
      <Row>
        <ExampleTitle example={example} />
        <PlayButton player={player} passage={passage} />
        {canRecord && (
          <IconButton
            icon="mic-outline"
            size="medium"
            color="primary"
            label={t('compare.record')}
            onPress={() => setIsPracticeOpen(true)}
            style={styles.recordButton}
          />
        )}
      </Row>
      <Touchable aria-selected={isSelected} onPress={() => selection.selectItem(item, passage)}>
        <ExampleWords words={words} isLarge={words.length === 1} />
      </Touchable>
      <ExampleExplanation example={example} />
      <PracticeSheet
        words={words}
        passage={passage}
        isOpen={isPracticeOpen}
        onClose={() => setIsPracticeOpen(false)}
      />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.md },
  recordButton: { borderRadius: RADIUS.small, backgroundColor: colors.selectedFill },
}));

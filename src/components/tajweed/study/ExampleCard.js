import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { createStyleHook, RADIUS, SPACING } from '../../../theme';
import { joinLabels } from '../../../utils/joinDetails';
import { AppText, Card, Column, IconButton, Row, Touchable } from '../../kit';
import { PlayButton } from '../PlayButton';
import { PracticeSheet } from '../recording/PracticeSheet';
import { CourseText } from './CourseText';
import { ExampleWords } from './ExampleWords';

function ExampleCaption({ example: { words, span, note } }) {
  const { getRuleName, explainSpan } = useRuleLabels();
  const { formatVerseRange } = useVerseLabels();
  const verseLabel = formatVerseRange({ firstVerseKey: getVerseKeyOfWord(words[0].wordKey) });
  const showsRule = span && !note;
  return (
    <Column isFlexible>
      <AppText variant="captionStrong">
        {joinLabels([showsRule && getRuleName(span.ruleId), verseLabel])}
      </AppText>
      {showsRule && (
        <AppText variant="caption" color="mutedText">
          {explainSpan(span)}
        </AppText>
      )}
      {note && (
        <CourseText variant="caption" color="mutedText">
          {note}
        </CourseText>
      )}
    </Column>
  );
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
      <Touchable aria-selected={isSelected} onPress={() => selection.selectItem(item, passage)}>
        <ExampleWords words={words} />
      </Touchable>
      <Row gap="md">
        <PlayButton player={player} passage={passage} />
        <ExampleCaption example={example} />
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
  card: { gap: SPACING.sm, padding: SPACING.md },
  recordButton: { borderRadius: RADIUS.small, backgroundColor: colors.selectedFill },
}));

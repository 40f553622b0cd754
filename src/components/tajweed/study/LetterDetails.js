import { getPointNumber } from '@rehal/domain/courses/articulationPoints';
import { getLetterForms } from '@rehal/domain/courses/letterForms';
import { LETTER_CHARACTERS } from '@rehal/domain/tajweed/alphabet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLetterHintsQuery } from '../../../data/courses';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { useStudySelection } from '../../../hooks/tajweed/useStudySelection';
import { createStyleHook, RADIUS, SPACING } from '../../../theme';
import { AppText, Column, DirectionView, ListCard, ListRow, Row, Sheet } from '../../kit';
import { MouthExplorer } from '../mouth/MouthExplorer';
import { CourseText } from './CourseText';
import { Glyphs } from './Glyphs';
import { SampleWordRow } from './SampleWordRow';

const PORTRAIT_FONT_SIZE = 72;
const FORM_FONT_SIZE = 40;

function LetterPortrait({ letterId }) {
  const styles = useStyles();
  const { getLetterName } = useRuleLabels();
  const hints = useLetterHintsQuery().data;
  return (
    <Row gap="lg" style={styles.section}>
      <View style={styles.portrait}>
        <Glyphs text={LETTER_CHARACTERS[letterId]} fontSize={PORTRAIT_FONT_SIZE} color="primary" />
      </View>
      <Column isFlexible gap="xs">
        <AppText variant="title" style={styles.name}>
          {getLetterName(letterId)}
        </AppText>
        <CourseText>{hints?.[letterId]}</CourseText>
      </Column>
    </Row>
  );
}

function LetterForms({ letterId }) {
  const { t } = useTranslation('courses');
  const styles = useStyles();
  return (
    <DirectionView direction="rtl" style={[styles.section, styles.forms]}>
      {Object.entries(getLetterForms(letterId)).map(([form, text]) => (
        <Column key={form} style={styles.form}>
          <Glyphs text={text} fontSize={FORM_FONT_SIZE} color="primary" />
          <AppText variant="caption" color="mutedText">
            {t(`forms.${form}`)}
          </AppText>
        </Column>
      ))}
    </DirectionView>
  );
}

function PointSheetContent({ letterId }) {
  return (
    <MouthExplorer initialPointNumber={getPointNumber(letterId)} selection={useStudySelection()} />
  );
}

/** `details` adds "hint" or "forms" to the letter's sample word and articulation point. */
export function LetterDetails({ letterId, word, details }) {
  const { t } = useTranslation('courses');
  const letter = useRuleLabels().getLetterName(letterId);
  const [isPointOpen, setIsPointOpen] = useState(false);
  const pointTitle = t('letter.whereMade', { letter });
  return (
    <>
      <ListCard>
        {details.includes('hint') && <LetterPortrait letterId={letterId} />}
        {details.includes('forms') && <LetterForms letterId={letterId} />}
        <SampleWordRow title={t('letter.inWord')} word={word} />
        <ListRow
          icon="body-outline"
          tone="accent"
          title={pointTitle}
          subtitle={t(`points.${getPointNumber(letterId)}`)}
          onPress={() => setIsPointOpen(true)}
        />
      </ListCard>
      <Sheet isTall title={pointTitle} isOpen={isPointOpen} onClose={() => setIsPointOpen(false)}>
        <PointSheetContent letterId={letterId} />
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { paddingVertical: SPACING.md },
  portrait: {
    minWidth: 124,
    alignItems: 'center',
    borderRadius: RADIUS.hero,
    backgroundColor: colors.selectedFill,
  },
  name: { textTransform: 'capitalize' },
  forms: { flexDirection: 'row', flexWrap: 'wrap' },
  form: { flexGrow: 1, alignItems: 'center' },
}));

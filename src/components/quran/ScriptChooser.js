import { SCRIPTS } from '@rehal/domain/readerPreferences';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getVerseText, useVersesQuery } from '../../data/verses';
import {
  createQuranTypography,
  isScriptInstalled,
  useQuranTypography,
} from '../../hooks/useQuranTypography';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { updatePreferences } from '../../store/preferences';
import { SPACING } from '../../theme';
import { AppText, Card, Column, Icon, Row } from '../kit';
import { QuranText } from './QuranText';

const SAMPLE_VERSE_KEY = '1:2';
const SAMPLE_FONT_SIZE = 26;

function ScriptOption({ script, isSelected, sampleVerse }) {
  const { t } = useTranslation('reader');
  const handlePress = useSelectionFeedback(() => updatePreferences({ script }));
  const isInstalled = isScriptInstalled(script);
  const typography = createQuranTypography({ script, fontSize: SAMPLE_FONT_SIZE });
  return (
    <Card
      role="radio"
      aria-label={t(`scripts.${script}`)}
      aria-checked={isSelected}
      isSelected={isSelected}
      isDisabled={!isInstalled}
      onPress={handlePress}
      style={styles.option}
    >
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{t(`scripts.${script}`)}</AppText>
          <AppText variant="caption" color="mutedText">
            {isInstalled ? t(`scripts.${script}Hint`) : t('packs.notInstalled')}
          </AppText>
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="large"
          color={isSelected ? 'primary' : 'strongBorder'}
        />
      </Row>
      {isInstalled && (
        <QuranText
          typography={typography}
          style={[styles.sample, { minHeight: typography.textStyle.lineHeight }]}
        >
          {sampleVerse && getVerseText(sampleVerse, script)}
        </QuranText>
      )}
    </Card>
  );
}

/** Shows a verse in each script, and saves the choice to the reader preferences. */
export function ScriptChooser() {
  const { t } = useTranslation('reader');
  const { script: currentScript } = useQuranTypography();
  const { data: verses } = useVersesQuery({ firstVerseKey: SAMPLE_VERSE_KEY });
  return (
    <Column role="radiogroup" aria-label={t('settings.script')} gap="md">
      {SCRIPTS.map((script) => (
        <ScriptOption
          key={script}
          script={script}
          isSelected={script === currentScript}
          sampleVerse={verses?.[0]}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.xs, paddingVertical: SPACING.md },
  sample: { textAlign: 'center' },
});

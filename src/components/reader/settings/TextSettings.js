import { MAX_PRINTED_FONT_SIZE } from '@rehal/domain/pageLayout';
import { FONT_SIZE_RANGE, SPACING_RANGE } from '@rehal/domain/readerPreferences';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { updatePreferences } from '../../../store/preferences';
import { SPACING } from '../../../theme';
import { AppText, Column, ListCard, SliderRow, SwitchRow } from '../../kit';
import { TajweedLegend } from '../../tajweed/TajweedLegend';

const SPACING_STEP = 0.1;

export function SizeSettings({ settings }) {
  const { t } = useTranslation('reader');
  const { formatNumber } = useFormatters();
  return (
    <>
      <ListCard>
        <SliderRow
          label={t('settings.fontSize')}
          value={settings.fontSize}
          {...FONT_SIZE_RANGE}
          onChange={(fontSize) => updatePreferences({ fontSize })}
        />
        <SliderRow
          label={t('settings.spacing')}
          value={settings.spacing}
          valueText={formatNumber(settings.spacing, { minimumFractionDigits: 1 })}
          {...SPACING_RANGE}
          step={SPACING_STEP}
          onChange={(spacing) => updatePreferences({ spacing })}
        />
      </ListCard>
      {settings.layout === 'page' && (
        <AppText variant="caption" color="mutedText">
          {t('settings.reflowHint', { fontSize: MAX_PRINTED_FONT_SIZE })}
        </AppText>
      )}
    </>
  );
}

export function VisibilitySettings({ settings }) {
  const { t } = useTranslation('reader');
  const { script } = useQuranTypography();
  const captionHint = settings.layout === 'page' && t('settings.notOnPage');
  const getSwitchProps = (name) => ({
    value: settings[name],
    onChange: (value) => updatePreferences({ [name]: value }),
  });
  return (
    <ListCard>
      <SwitchRow
        title={t('settings.translation')}
        subtitle={captionHint}
        {...getSwitchProps('showTranslation')}
      />
      <SwitchRow
        title={t('settings.transliteration')}
        subtitle={captionHint}
        {...getSwitchProps('showTranslit')}
      />
      <SwitchRow
        title={t('settings.tajweed')}
        subtitle={script !== 'uthmani' && t('settings.tajweedScript')}
        {...getSwitchProps('showTajweed')}
      />
      {settings.showTajweed && (
        <Column style={styles.legend}>
          <TajweedLegend />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: SPACING.md },
});

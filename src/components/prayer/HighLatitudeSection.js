import { HIGH_LATITUDE_RULES } from '@rehal/domain/prayer/methods';
import { useTranslation } from 'react-i18next';
import { updatePrayerSettings } from '../../store/prayerSettings';
import { AppText, ListCard, OptionRow, Section } from '../kit';

export function HighLatitudeSection({ settings }) {
  const { t } = useTranslation('prayer');
  return (
    <Section title={t('highLatitude.title')}>
      <ListCard>
        {HIGH_LATITUDE_RULES.map((rule) => (
          <OptionRow
            key={rule}
            title={t(`highLatitude.${rule}.name`)}
            subtitle={t(`highLatitude.${rule}.description`)}
            isSelected={rule === settings.highLatitudeRule}
            onPress={() => updatePrayerSettings({ highLatitudeRule: rule })}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="mutedText">
        {t('highLatitude.hint')}
      </AppText>
    </Section>
  );
}

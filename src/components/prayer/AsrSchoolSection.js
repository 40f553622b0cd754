import { ASR_SCHOOLS, suggestAsrSchool } from '@rehal/domain/prayer/methods';
import { calculatePrayerTimes } from '@rehal/domain/prayerTimes';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/prayer/usePrayerTimes';
import { useFormatters } from '../../hooks/useFormatters';
import { updatePrayerSettings } from '../../store/prayerSettings';
import { joinLabels } from '../../utils/joinDetails';
import { ListCard, OptionRow, Section } from '../kit';

export function AsrSchoolSection({ settings }) {
  const { t } = useTranslation('prayer');
  const { formatTime } = useFormatters();
  const date = useToday(settings.tz);
  return (
    <Section title={t('asr.title')}>
      <ListCard>
        {ASR_SCHOOLS.map((asrSchool) => {
          const { asr } = calculatePrayerTimes({ ...settings, date, asrSchool });
          const description = t(`asr.${asrSchool}.description`);
          const isSuggested = asrSchool === suggestAsrSchool(settings.countryCode);
          return (
            <OptionRow
              key={asrSchool}
              title={joinLabels([t(`asr.${asrSchool}.name`), formatTime(asr, settings.tz)])}
              subtitle={isSuggested ? t('asr.suggested', { description }) : description}
              isSelected={asrSchool === settings.asrSchool}
              onPress={() => updatePrayerSettings({ asrSchool })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

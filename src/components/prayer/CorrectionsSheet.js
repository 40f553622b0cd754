import { SOLAR_TIME_KEYS } from '@rehal/domain/prayer/solarTimes';
import { hasCorrections, MAX_CORRECTION_MINUTES } from '@rehal/domain/prayerTimes';
import { useTranslation } from 'react-i18next';
import { usePrayerDay, useToday } from '../../hooks/prayer/usePrayerTimes';
import { useFormatters } from '../../hooks/useFormatters';
import { clearPrayerCorrections, setPrayerCorrection } from '../../store/prayerSettings';
import { AppText, Button, Column, ListRow, Sheet, Stepper } from '../kit';

// The left-to-right mark keeps the sign before the digits in Arabic and Urdu.
function formatCorrection(minutes) {
  return `\u200e${minutes > 0 ? '+' : ''}${minutes}`;
}

function CorrectionRows({ settings }) {
  const { t } = useTranslation('prayer');
  const { formatTime } = useFormatters();
  const { times } = usePrayerDay(settings, useToday(settings.tz));
  return SOLAR_TIME_KEYS.map((prayerKey) => {
    const name = t(`names.${prayerKey}`);
    const minutes = settings.corrections[prayerKey] ?? 0;
    return (
      <ListRow
        key={prayerKey}
        title={name}
        subtitle={formatTime(times[prayerKey], settings.tz)}
        trailing={
          <Stepper
            label={name}
            value={minutes}
            valueText={formatCorrection(minutes)}
            min={-MAX_CORRECTION_MINUTES}
            max={MAX_CORRECTION_MINUTES}
            onChange={(newMinutes) => setPrayerCorrection(prayerKey, newMinutes)}
          />
        }
      />
    );
  });
}

export function CorrectionsSheet({ settings, isOpen, onClose }) {
  const { t } = useTranslation('prayer');
  return (
    <Sheet title={t('corrections.title')} isOpen={isOpen} onClose={onClose}>
      <AppText color="mutedText">{t('corrections.message')}</AppText>
      <Column>
        <CorrectionRows settings={settings} />
      </Column>
      <Button
        variant="outline"
        label={t('corrections.reset')}
        isDisabled={!hasCorrections(settings)}
        onPress={clearPrayerCorrections}
      />
    </Sheet>
  );
}

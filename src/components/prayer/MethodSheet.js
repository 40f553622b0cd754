import { METHOD_IDS, METHODS, suggestMethod } from '@rehal/domain/prayer/methods';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { updatePrayerSettings, usePrayerSettingsStore } from '../../store/prayerSettings';
import { ListCard, OptionRow, Sheet } from '../kit';

export function MethodSheet({ countryCode, isOpen, onClose }) {
  const { t } = useTranslation('prayer');
  const { formatNumber } = useFormatters();
  const chosenMethod = usePrayerSettingsStore((state) => state.method);

  function describeMethod({ fajrAngle, ishaAngle, ishaDelayMin, ramadanIshaDelayMin }) {
    const fajr = formatNumber(fajrAngle);
    return ishaAngle
      ? t('method.angles', { fajr, isha: formatNumber(ishaAngle) })
      : t('method.delay', { fajr, minutes: ishaDelayMin, ramadanMinutes: ramadanIshaDelayMin });
  }

  function selectMethod(method) {
    updatePrayerSettings({ method });
    onClose();
  }

  return (
    <Sheet title={t('method.title')} isOpen={isOpen} onClose={onClose}>
      <ListCard>
        <OptionRow
          title={t('method.automatic')}
          subtitle={t(`methods.${suggestMethod(countryCode)}`)}
          isSelected={chosenMethod === null}
          onPress={() => selectMethod(null)}
        />
      </ListCard>
      <ListCard>
        {METHOD_IDS.map((method) => (
          <OptionRow
            key={method}
            title={t(`methods.${method}`)}
            subtitle={describeMethod(METHODS[method])}
            isSelected={method === chosenMethod}
            onPress={() => selectMethod(method)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

import { getHijriDate } from '@rehal/domain/prayer/calendar';
import { useTranslation } from 'react-i18next';
import { AppText } from '../kit';

export function HijriDateText({ date }) {
  const { t } = useTranslation('prayer');
  const hijriDate = getHijriDate(date);
  if (!hijriDate) return null;
  return (
    <AppText isCentered variant="caption" color="mutedText">
      {t('hijri.date', { ...hijriDate, month: t(`hijri.months.${hijriDate.month}`) })}
    </AppText>
  );
}

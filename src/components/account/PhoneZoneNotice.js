import { formatUtcOffset } from '@rehal/domain/prayer/calendar';
import { useTranslation } from 'react-i18next';
import { useZoneCityName } from '../../data/cities';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../kit';

/** Offers the phone's zone when its clock differs from that of `accountTz`. */
export function PhoneZoneNotice({ accountTz, nowMs, onSelect }) {
  const { t } = useTranslation('account');
  const phoneTz = useServices().locale.getTimeZone();
  const city = useZoneCityName(phoneTz);
  if (formatUtcOffset(nowMs, phoneTz) === formatUtcOffset(nowMs, accountTz)) return null;
  return (
    <Notice
      icon="time"
      tone="accent"
      message={t('phoneZone.message', { city })}
      actionLabel={t('phoneZone.action', { city })}
      onAction={() => onSelect(phoneTz)}
    />
  );
}

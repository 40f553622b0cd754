import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

/** Returns a function from signed minutes to "10 min before", "On time" or "5 min after". */
export function useOffsetFormatter() {
  const { t } = useTranslation('prayer');
  const { formatDuration } = useFormatters();
  return (offsetMin) => {
    if (offsetMin === 0) return t('reminder.onTime');
    const duration = formatDuration(Math.abs(offsetMin));
    return t(offsetMin < 0 ? 'reminder.before' : 'reminder.after', { duration });
  };
}

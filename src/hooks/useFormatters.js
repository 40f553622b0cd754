import { resolveZoneName } from '@rehal/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useUserStore } from '../store/session';
import { createFormatters } from '../utils/formatters';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const accountTz = useUserStore((state) => state.user?.tz);
  return useMemo(
    () =>
      createFormatters({
        t,
        language: i18n.language,
        viewerTz: resolveZoneName(accountTz ?? locale.getTimeZone()),
        uses24HourClock: locale.uses24HourClock(),
      }),
    [t, i18n.language, accountTz, locale],
  );
}

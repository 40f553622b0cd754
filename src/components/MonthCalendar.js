import { getHijriDate, listMonthWeeks, shiftDate } from '@rehal/domain/prayer/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { MonthGrid } from './MonthGrid';

function listHijriMonths(weeks) {
  const months = weeks.flat().map((date) => date && getHijriDate(date)?.month);
  return [...new Set(months.filter(Boolean))];
}

/**
 * Opens on the month of `initialDate`, and also takes `selectedDates`, `today`, `onSelect(date)`,
 * an optional `minDate` and a day's `role`, "radio" or "checkbox". Dates are YYYY-MM-DD.
 */
export function MonthCalendar({ initialDate, ...gridProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [monthDate, setMonthDate] = useState(initialDate);
  const weeks = listMonthWeeks(monthDate);
  const hijriMonthNames = listHijriMonths(weeks).map((month) => t(`prayer:hijri.months.${month}`));
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          onPress={() => setMonthDate(shiftDate(monthDate, { months: -1 }))}
        />
        <Column isFlexible aria-live="polite">
          <AppText isCentered variant="bodyStrong">
            {formatDate(monthDate, 'monthYear', 'UTC')}
          </AppText>
          <AppText isCentered variant="caption" color="accentText">
            {hijriMonthNames.join(' – ')}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          onPress={() => setMonthDate(shiftDate(monthDate, { months: 1 }))}
        />
      </Row>
      <MonthGrid weeks={weeks} {...gridProps} />
    </>
  );
}

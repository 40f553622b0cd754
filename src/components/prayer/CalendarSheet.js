import { getHijriDate, listMonthWeeks, shiftDate } from '@rehal/domain/prayer/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Column, IconButton, Row, Sheet } from '../kit';
import { MonthGrid } from './MonthGrid';

function listHijriMonths(weeks) {
  const months = weeks.flat().map((date) => date && getHijriDate(date)?.month);
  return [...new Set(months.filter(Boolean))];
}

function Calendar({ date, today, onSelect }) {
  const { t } = useTranslation('prayer');
  const { formatDate } = useFormatters();
  const [monthDate, setMonthDate] = useState(date);
  const weeks = listMonthWeeks(monthDate);
  const hijriMonthNames = listHijriMonths(weeks).map((month) => t(`hijri.months.${month}`));
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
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
          label={t('calendar.nextMonth')}
          onPress={() => setMonthDate(shiftDate(monthDate, { months: 1 }))}
        />
      </Row>
      <MonthGrid weeks={weeks} selectedDate={date} today={today} onSelect={onSelect} />
    </>
  );
}

export function CalendarSheet({ isOpen, onClose, ...calendarProps }) {
  const { t } = useTranslation('prayer');
  return (
    <Sheet title={t('calendar.title')} isOpen={isOpen} onClose={onClose}>
      <Calendar {...calendarProps} />
    </Sheet>
  );
}

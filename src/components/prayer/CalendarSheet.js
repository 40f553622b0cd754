import { useTranslation } from 'react-i18next';
import { MonthCalendar, Sheet } from '../kit';

export function CalendarSheet({ date, today, isOpen, onClose, onSelect }) {
  const { t } = useTranslation('prayer');
  return (
    <Sheet title={t('calendar.title')} isOpen={isOpen} onClose={onClose}>
      <MonthCalendar initialDate={date} selectedDates={[date]} today={today} onSelect={onSelect} />
    </Sheet>
  );
}

import { countWeeklyMinutes } from '@rehal/domain/marketplace/scheduleEditing';
import { DISPLAYED_WEEKDAYS } from '@rehal/domain/marketplace/timesOfDay';
import { useTranslation } from 'react-i18next';
import { getFormFieldError } from '../../../hooks/useForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { getControlProps } from '../../../utils/getControlProps';
import { Field, ListCard } from '../../kit';
import { DayHours } from './DayHours';
import { ScheduleZoneCard } from './ScheduleZoneCard';

/** The fields `tz` and `rules`. */
export function WeeklyHoursFields({ form }) {
  const { t } = useTranslation('teaching');
  const { formatDuration } = useFormatters();
  const { value: rules, onChange } = getControlProps(form, 'rules');
  const duration = formatDuration(countWeeklyMinutes(rules));
  return (
    <>
      <ScheduleZoneCard {...getControlProps(form, 'tz')} />
      <Field
        label={t('hours.title')}
        counter={rules.length > 0 && t('hours.total', { duration })}
        error={getFormFieldError(form, 'rules')}
      >
        <ListCard>
          {DISPLAYED_WEEKDAYS.map((weekday) => (
            <DayHours key={weekday} weekday={weekday} rules={rules} onChange={onChange} />
          ))}
        </ListCard>
      </Field>
    </>
  );
}

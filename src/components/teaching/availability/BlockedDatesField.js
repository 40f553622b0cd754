import { groupConsecutiveDates } from '@rehal/domain/marketplace/scheduleEditing';
import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFormFieldError } from '../../../hooks/useForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { getServerNowMs } from '../../../store/serverClock';
import { AppText, Field, IconButton, ListCard, ListRow, MonthCalendar } from '../../kit';

function BlockedPeriodRow({ dates, onRemove }) {
  const { t } = useTranslation('teaching');
  const { formatDate } = useFormatters();
  const boundaryDates = dates.length === 1 ? dates : [dates[0], dates.at(-1)];
  const period = boundaryDates.map((date) => formatDate(date, 'short', 'UTC')).join(' – ');
  return (
    <ListRow
      title={period}
      subtitle={t('blocked.dayCount', { count: dates.length })}
      trailing={
        <IconButton
          icon="close"
          color="mutedText"
          label={t('blocked.remove', { period })}
          onPress={onRemove}
        />
      }
    />
  );
}

export function BlockedDatesField({ form }) {
  const { t } = useTranslation('teaching');
  const [nowMs] = useState(getServerNowMs);
  const today = getLocalDate(nowMs, form.values.tz);
  // An edit drops the past dates, which would otherwise count towards the limit.
  const blockedDates = form.values.blockedDates.filter((date) => date >= today);
  const setDates = (dates) => form.setFieldValue('blockedDates', dates);
  const removeDates = (dates) => setDates(blockedDates.filter((date) => !dates.includes(date)));

  function toggleDate(date) {
    if (blockedDates.includes(date)) removeDates([date]);
    else setDates([...blockedDates, date]);
  }

  return (
    <>
      <AppText color="mutedText">{t('blocked.hint')}</AppText>
      <MonthCalendar
        role="checkbox"
        initialDate={today}
        today={today}
        minDate={today}
        selectedDates={blockedDates}
        onSelect={toggleDate}
      />
      {blockedDates.length > 0 && (
        <Field
          label={t('availability.sections.blocked')}
          error={getFormFieldError(form, 'blockedDates')}
        >
          <ListCard>
            {groupConsecutiveDates(blockedDates).map((dates) => (
              <BlockedPeriodRow key={dates[0]} dates={dates} onRemove={() => removeDates(dates)} />
            ))}
          </ListCard>
        </Field>
      )}
    </>
  );
}

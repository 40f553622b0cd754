import { DISPLAYED_WEEKDAYS } from '@rehal/domain/marketplace/timesOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleLabels } from '../../../hooks/teaching/useScheduleLabels';
import { AppText, Button, MultipleChoiceChips } from '../../kit';

export function CopyDayEditor({ sourceWeekday, onCopy }) {
  const { t } = useTranslation('teaching');
  const { formatWeekday } = useScheduleLabels();
  const [targetWeekdays, setTargetWeekdays] = useState([]);
  return (
    <>
      <AppText color="mutedText">{t('hours.copyHint')}</AppText>
      <MultipleChoiceChips
        options={DISPLAYED_WEEKDAYS.filter((weekday) => weekday !== sourceWeekday)}
        getLabel={formatWeekday}
        value={targetWeekdays}
        onChange={setTargetWeekdays}
      />
      <Button
        label={t('hours.copyAction')}
        isDisabled={targetWeekdays.length === 0}
        onPress={() => onCopy(targetWeekdays)}
      />
    </>
  );
}

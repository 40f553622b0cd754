import {
  getRangeDuration,
  isOvernightRange,
  setRangeEnd,
  setRangeStart,
} from '@rehal/domain/marketplace/scheduleEditing';
import { MINUTES_PER_DAY } from '@rehal/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleLabels } from '../../../hooks/teaching/useScheduleLabels';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { AppText, Button, ButtonRow, SegmentedControl, Sheet } from '../../kit';
import { TimePicker } from './TimePicker';

const BOUND_SETTERS = { startMin: setRangeStart, endMin: setRangeEnd };

function RangeFields({ rule, onChange }) {
  const { t } = useTranslation('teaching');
  const { formatDuration } = useFormatters();
  const { formatMinuteOfDay } = useScheduleLabels();
  const [bound, setBound] = useState('startMin');
  const durationMin = getRangeDuration(rule);
  const isEmpty = durationMin === 0;
  const boundOptions = Object.keys(BOUND_SETTERS).map((value) => ({
    value,
    label: t(`hours.${value}`, { time: formatMinuteOfDay(rule[value]) }),
  }));
  return (
    <>
      <SegmentedControl
        label={t('hours.title')}
        options={boundOptions}
        value={bound}
        onChange={setBound}
      />
      <TimePicker
        value={rule[bound] % MINUTES_PER_DAY}
        onChange={(minutes) => onChange(BOUND_SETTERS[bound](rule, minutes))}
      />
      <AppText
        isCentered
        aria-live="polite"
        variant="captionStrong"
        color={isEmpty ? 'danger' : 'mutedText'}
      >
        {isEmpty
          ? t('hours.emptyRange')
          : joinDetails([
              formatDuration(durationMin),
              isOvernightRange(rule) && t('hours.overnight'),
            ])}
      </AppText>
    </>
  );
}

/** `onRemove` is absent for a new rule. */
export function RuleSheet({ rule, onChange, onSave, onRemove, ...sheetProps }) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      {onRemove && <Button variant="dangerText" label={t('remove')} onPress={onRemove} />}
      <Button label={t('done')} isDisabled={getRangeDuration(rule) === 0} onPress={onSave} />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <RangeFields rule={rule} onChange={onChange} />
    </Sheet>
  );
}

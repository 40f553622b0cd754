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
import { AppText, Button, Column, Row, SegmentedControl } from '../../kit';
import { TimePicker } from './TimePicker';

const BOUND_SETTERS = { startMin: setRangeStart, endMin: setRangeEnd };

/** `onRemove` is absent for a new rule. */
export function RuleEditor({ initialRule, onSave, onRemove }) {
  const { t } = useTranslation('teaching');
  const { formatDuration } = useFormatters();
  const { formatMinuteOfDay } = useScheduleLabels();
  const [rule, setRule] = useState(initialRule);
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
        onChange={(minutes) => setRule(BOUND_SETTERS[bound](rule, minutes))}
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
      <Row>
        {onRemove && <Button variant="dangerText" label={t('common:remove')} onPress={onRemove} />}
        <Column isFlexible>
          <Button label={t('common:done')} isDisabled={isEmpty} onPress={() => onSave(rule)} />
        </Column>
      </Row>
    </>
  );
}

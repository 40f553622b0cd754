import { REPEAT_COUNT_RANGE } from '@rehal/domain/playback/repeat';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, ChipGroup, Column, Row, Stepper } from '../kit';

const PRESET_COUNTS = [1, 3, 5, 10, 20, Infinity];

export function formatRepeatCount(count) {
  return count === Infinity ? '∞' : String(count);
}

/** A total number of plays. The step after the largest count is Infinity. */
export function RepeatCountField({ label, value, onChange }) {
  const { t } = useTranslation('listen');
  const { min, max } = REPEAT_COUNT_RANGE;
  const endlessStep = max + 1;
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{label}</AppText>
        </Column>
        <Stepper
          label={label}
          value={Math.min(value, endlessStep)}
          valueText={formatRepeatCount(value)}
          min={min}
          max={endlessStep}
          onChange={(count) => onChange(count === endlessStep ? Infinity : count)}
        />
      </Row>
      <ChipGroup isScrollable>
        {PRESET_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={formatRepeatCount(count)}
            aria-label={count === Infinity ? t('repeat.endless') : undefined}
            isSelected={count === value}
            onPress={() => onChange(count)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

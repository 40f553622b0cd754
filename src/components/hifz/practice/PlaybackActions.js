import { REPEAT_COUNT_RANGE } from '@rehal/domain/playback/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, FixedChrome, Stepper } from '../../kit';

const DEFAULT_REPEAT_COUNT = 3;
// Listening repeats each verse in turn. Reading along repeats the passage, to join its verses up.
const REPEAT_PARAMETERS = { listen: 'verseRepeatCount', read: 'rangeRepeatCount' };

/** `step` is "listen" or "read". */
export function PlaybackActions({ step, onPlay, onNext }) {
  const { t } = useTranslation('hifz');
  const [repeatCount, setRepeatCount] = useState(DEFAULT_REPEAT_COUNT);
  return (
    <FixedChrome>
      <Stepper
        label={t('practice.repeats')}
        value={repeatCount}
        valueText={t(`practice.${step}.repeats`, { number: repeatCount })}
        {...REPEAT_COUNT_RANGE}
        onChange={setRepeatCount}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('practice.play')}
          onPress={() => onPlay({ [REPEAT_PARAMETERS[step]]: repeatCount })}
        />
        <Button label={t('common:continue')} onPress={onNext} />
      </ButtonRow>
    </FixedChrome>
  );
}

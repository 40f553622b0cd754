import { useTranslation } from 'react-i18next';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { useFormatters } from '../../hooks/useFormatters';
import { PAUSE_RATIOS, SPEEDS, useListenSettingsStore } from '../../store/listen/listenSettings';
import { Field, SegmentedControl, Sheet, SwitchRow } from '../kit';

export function PlaybackOptionsSheet({ isOpen, onClose }) {
  const { t } = useTranslation('listen');
  const { formatNumber } = useFormatters();
  const { changeSettings } = usePlayerControls();
  const settings = useListenSettingsStore();
  return (
    <Sheet title={t('options.title')} isOpen={isOpen} onClose={onClose}>
      <Field label={t('options.speed')}>
        <SegmentedControl
          label={t('options.speed')}
          options={SPEEDS.map((value) => ({ value, label: `${formatNumber(value)}×` }))}
          value={settings.speed}
          onChange={(speed) => changeSettings({ speed })}
        />
      </Field>
      <Field label={t('options.pause')} hint={t('options.pauseHint')}>
        <SegmentedControl
          label={t('options.pause')}
          options={Object.entries(PAUSE_RATIOS).map(([name, value]) => ({
            value,
            label: t(`options.pauseLengths.${name}`),
          }))}
          value={settings.pauseRatio}
          onChange={(pauseRatio) => changeSettings({ pauseRatio })}
        />
      </Field>
      <SwitchRow
        title={t('options.continue')}
        value={settings.continuesToNextSurah}
        onChange={(continuesToNextSurah) => changeSettings({ continuesToNextSurah })}
      />
    </Sheet>
  );
}

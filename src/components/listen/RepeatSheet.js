import { getRepeatRange } from '@rehal/domain/playback/selectors';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { AppText, SegmentedControl, Sheet } from '../kit';
import { VerseRangeField } from '../quran/VerseRangeField';
import { RepeatCountField } from './RepeatCountField';

// The available modes, each with the locale key of its name and hint.
const SURAH_MODE_KEYS = { off: 'off', verse: 'verse', range: 'range', surah: 'surah' };
const PLAYLIST_MODE_KEYS = { off: 'off', verse: 'playlistVerse', surah: 'playlist' };

export function RepeatSheet({ isOpen, onClose }) {
  const { t } = useTranslation('listen');
  const { changeRepeat } = usePlayerControls();
  const repeat = usePlayback((playback) => playback.repeat);
  const range = usePlayback(getRepeatRange);
  const modeKeys = usePlayback(({ playlistId }) =>
    playlistId === null ? SURAH_MODE_KEYS : PLAYLIST_MODE_KEYS,
  );
  const updateRepeat = (changes) => changeRepeat({ ...repeat, ...changes }, range);
  const isRange = repeat.mode === 'range';

  return (
    <Sheet title={t('repeat.title')} isOpen={isOpen} onClose={onClose}>
      <SegmentedControl
        label={t('repeat.title')}
        options={Object.entries(modeKeys).map(([value, key]) => ({
          value,
          label: t(`repeat.modes.${key}`),
        }))}
        value={repeat.mode}
        onChange={(mode) => updateRepeat({ mode })}
      />
      <AppText color="mutedText">{t(`repeat.hints.${modeKeys[repeat.mode]}`)}</AppText>
      {isRange && (
        <>
          <VerseRangeField
            label={t('repeat.range')}
            value={range}
            onChange={(changedRange) => changeRepeat(repeat, changedRange)}
          />
          <RepeatCountField
            label={t('repeat.verseCount')}
            value={repeat.verseCount}
            onChange={(verseCount) => updateRepeat({ verseCount })}
          />
        </>
      )}
      {repeat.mode !== 'off' && (
        <RepeatCountField
          label={t(isRange ? 'repeat.rangeCount' : 'repeat.count')}
          value={repeat.count}
          onChange={(count) => updateRepeat({ count })}
        />
      )}
    </Sheet>
  );
}

import { compareWordKeys } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../kit';
import { RecitationTask } from './RecitationTask';

const MODES = ['read', 'test'];

/** In the test mode the text is hidden, and a tap reveals it up to the tapped word. */
export function MemorizeTask({ assignment }) {
  const { t } = useTranslation('homework');
  const [mode, setMode] = useState('read');
  const [lastRevealedWord, setLastRevealedWord] = useState(null);

  function changeMode(value) {
    setMode(value);
    setLastRevealedWord(null);
  }

  function getWordProps({ wordKey }) {
    const isRevealed = lastRevealedWord && compareWordKeys(wordKey, lastRevealedWord.wordKey) <= 0;
    if (mode === 'read' || isRevealed) return {};
    return { isHidden: true, label: t('task.revealWord'), onPress: setLastRevealedWord };
  }

  return (
    <RecitationTask assignment={assignment} getWordProps={getWordProps}>
      <SegmentedControl
        label={t('kinds.memorize')}
        options={MODES.map((value) => ({ value, label: t(`task.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
    </RecitationTask>
  );
}

import { listVerseStates } from '@rehal/domain/hifz/records';
import { getRunRange } from '@rehal/domain/hifz/runs';
import { applyGrade, applyStatus, limitGrade } from '@rehal/domain/hifz/scheduling';
import { formatVerseKey, parseVerseKey } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { recordPracticeDay, saveVerseChanges } from '../../store/hifz';
import { hideToast, showToast } from '../../store/toast';
import { joinDetails } from '../../utils/joinDetails';
import { useHifzLabels } from './useHifzLabels';

function listChanges(states, getNextState) {
  return states.map((state) => ({
    surah: state.surah,
    verse: state.verse,
    state: getNextState(state),
  }));
}

// Any write supersedes a correction, so a corrected verse is restored as needing revision.
function getRestoredState(state) {
  return state.isCorrected ? state : { ...state, status: state.storedStatus };
}

/** `milestone` has the props of MilestoneDialog, which opens when a change completes a surah. */
export function useVerseMarking(source) {
  const { t } = useTranslation('hifz');
  const { haptics } = useServices();
  const { formatPassage } = useHifzLabels();
  const [milestone, setMilestone] = useState({ surah: null, isOpen: false });

  /** Returns whether a milestone was awarded. */
  function saveStates(states, getNextState) {
    const [surah] = saveVerseChanges(source, listChanges(states, getNextState));
    if (!surah) return false;
    hideToast();
    haptics.signalSuccess();
    setMilestone({ surah, isOpen: true });
    return true;
  }

  function setStatus(states, status) {
    const changedStates = states.filter((state) => state.status !== status);
    if (status === 'memorized' && changedStates.length > 0) recordPracticeDay(source);
    if (saveStates(changedStates, (state) => applyStatus(state, status, source.today))) return;
    showToast(joinDetails([formatPassage(getRunRange(states)), t(`statuses.${status}`)]), {
      label: t('common:undo'),
      onPress: () => saveStates(changedStates, getRestoredState),
    });
  }

  /** `range` lies in one surah. */
  function gradeRange(range, grade, hintedVerseKeys) {
    const { surah, verse: firstVerse } = parseVerseKey(range.firstVerseKey);
    const lastVerse = parseVerseKey(range.lastVerseKey).verse;
    recordPracticeDay(source);
    saveStates(listVerseStates(source, { surah, firstVerse, lastVerse }), (state) => {
      const hasUsedHint = hintedVerseKeys.includes(formatVerseKey(state));
      return applyGrade(state, limitGrade(grade, hasUsedHint), source.today);
    });
  }

  const onClose = () => setMilestone({ ...milestone, isOpen: false });
  return { setStatus, gradeRange, milestone: { ...milestone, onClose } };
}

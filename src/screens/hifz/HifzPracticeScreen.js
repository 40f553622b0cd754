import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MilestoneDialog } from '../../components/hifz/MilestoneDialog';
import { PassagePractice } from '../../components/hifz/practice/PassagePractice';
import { Header } from '../../components/kit';
import { useHifzLabels } from '../../hooks/hifz/useHifzLabels';
import { useHifzPlan, useHifzSource } from '../../hooks/hifz/useHifzRecords';
import { useVerseMarking } from '../../hooks/hifz/useVerseMarking';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useCloseWhenSaved } from '../../hooks/useCloseWhenSaved';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { joinDetails } from '../../utils/joinDetails';

/** Practises each of `ranges` in turn. With `isRevision`, a passage opens with its words hidden. */
export function HifzPracticeScreen({ route }) {
  const { ranges, isRevision } = route.params;
  const { t } = useTranslation('hifz');
  const { formatPassage } = useHifzLabels();
  const { label } = useSelectedLearner();
  const { gradeRange, milestone } = useVerseMarking(useHifzSource());
  const [{ index, retryCount }, setAttempt] = useState({ index: 0, retryCount: 0 });
  const [isFinished, setIsFinished] = useState(false);
  const savedMessage = t(useHifzPlan() ? 'practice.saved' : 'practice.savedWithoutPlan');
  useKeepAwake();
  useCloseWhenSaved(isFinished && !milestone.isOpen, savedMessage);

  function handleGrade(grade, hintedVerseKeys) {
    // The grade buttons stay on screen while it closes.
    if (isFinished) return;
    gradeRange(ranges[index], grade, hintedVerseKeys);
    if (grade === 'again') setAttempt({ index, retryCount: retryCount + 1 });
    else if (index + 1 < ranges.length) setAttempt({ index: index + 1, retryCount: 0 });
    else setIsFinished(true);
  }

  const subtitle = joinDetails([
    label,
    ranges.length > 1 && t('practice.position', { number: index + 1, total: ranges.length }),
  ]);
  return (
    <>
      <PassagePractice
        key={`${index}/${retryCount}`}
        range={ranges[index]}
        initialStep={isRevision && retryCount === 0 ? 'recite' : 'listen'}
        header={<Header title={formatPassage(ranges[index])} subtitle={subtitle} />}
        onGrade={handleGrade}
      />
      <MilestoneDialog {...milestone} />
    </>
  );
}

import { listVerseKeys } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../kit';
import { RecordAndCompare } from '../../tajweed/RecordAndCompare';
import { Instructions } from '../Instructions';
import { PassageList } from '../PassageList';
import { StepButtons } from '../StepButtons';
import { CompletionButton } from './CompletionButton';
import { TaskLayout } from './TaskLayout';

/** Hear, record and compare, one verse at a time. */
export function PractiseTask({ assignment }) {
  const { t } = useTranslation('homework');
  const [chosenIndex, setChosenIndex] = useState(0);
  const { range, focusRuleId } = assignment;
  const verseKeys = listVerseKeys(range);
  // The tutor can shorten the range while it is open.
  const index = Math.min(chosenIndex, verseKeys.length - 1);
  const passage = { firstVerseKey: verseKeys[index], lastVerseKey: verseKeys[index] };
  const position = { number: index + 1, total: verseKeys.length };

  const footer = (
    <StepButtons index={index} stepCount={verseKeys.length} onChange={setChosenIndex}>
      <CompletionButton assignment={assignment} variant="primary" />
    </StepButtons>
  );
  const instructions = (
    <>
      <ProgressBar label={t('kinds.practise')} fraction={position.number / position.total} />
      <Instructions text={t('instructions.practise', position)} focusRuleId={focusRuleId} />
    </>
  );
  return (
    <TaskLayout assignment={assignment} footer={footer}>
      <PassageList
        key={index}
        range={passage}
        focusRuleId={focusRuleId}
        header={instructions}
        footer={<RecordAndCompare passage={passage} />}
      />
    </TaskLayout>
  );
}

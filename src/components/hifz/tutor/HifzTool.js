import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLearnerHifzQuery } from '../../../api/hifz';
import { useHifzLabels } from '../../../hooks/hifz/useHifzLabels';
import { Badge, Notice, QueryView, Section, Sheet, ToolButton } from '../../kit';
import { PlanSummaryCard } from '../PlanSummaryCard';
import { TodayStreams } from '../TodayStreams';
import { ConfirmRangeSection } from './ConfirmRangeSection';
import { HeardRangeList } from './HeardRangeList';

function LearnerPlan({ progress, onNavigate }) {
  const { t } = useTranslation('hifz');
  const { formatPlanScope } = useHifzLabels();
  if (!progress) return <Notice message={t('tutor.noPlan')} />;
  return (
    <>
      <PlanSummaryCard progress={progress}>
        <Badge tone="primary" label={formatPlanScope(progress.plan)} />
      </PlanSummaryCard>
      <Section title={t('common:today')}>
        <TodayStreams
          streams={progress.streams}
          onOpen={([range]) => onNavigate(range.firstVerseKey)}
        />
      </Section>
    </>
  );
}

function LearnerHifz({ learnerId, verseKey, onNavigate }) {
  return (
    <QueryView query={useLearnerHifzQuery(learnerId)}>
      {({ progress, confirmations }) => (
        <>
          <LearnerPlan progress={progress} onNavigate={onNavigate} />
          <ConfirmRangeSection
            learnerId={learnerId}
            verseKey={verseKey}
            progress={progress}
            confirmations={confirmations}
          />
          <HeardRangeList learnerId={learnerId} confirmations={confirmations} />
        </>
      )}
    </QueryView>
  );
}

/** The tutor's view of the learner's plan in a lesson. `verseKey` is the verse being pointed at. */
export function HifzTool({ call, learnerId, verseKey }) {
  const { t } = useTranslation('hifz');
  const [isOpen, setIsOpen] = useState(false);

  function pointAtVerse(targetVerseKey) {
    call.sendPointer({ verseKey: targetVerseKey });
    setIsOpen(false);
  }

  return (
    <>
      <ToolButton icon="ribbon-outline" label={t('title')} onPress={() => setIsOpen(true)} />
      <Sheet isTall title={t('plan.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <LearnerHifz learnerId={learnerId} verseKey={verseKey} onNavigate={pointAtVerse} />
      </Sheet>
    </>
  );
}

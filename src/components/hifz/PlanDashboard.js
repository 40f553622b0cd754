import { useNavigation } from '@react-navigation/native';
import { findCurrentRange } from '@rehal/domain/hifz/streams';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHifzFeedbackRefresh } from '../../hooks/hifz/useHifzFeedback';
import { useHifzProgress, useHifzSource, useMilestones } from '../../hooks/hifz/useHifzRecords';
import { awardMilestones } from '../../store/hifz';
import { Badge, ListCard, ListRow, Section } from '../kit';
import { CurrentSurahCard } from './grid/CurrentSurahCard';
import { PlanSummaryCard } from './PlanSummaryCard';
import { PracticeDaysCard } from './PracticeDaysCard';
import { TodayStreams } from './TodayStreams';

/** A sync can complete a surah whose verses were marked on different phones. */
function useMergedMilestones(segments) {
  const source = useHifzSource();
  useEffect(() => {
    const knownSegments = segments.filter(
      ({ knownCount, verseCount }) => knownCount === verseCount,
    );
    awardMilestones(
      source,
      knownSegments.map(({ surah }) => surah),
    );
  }, [source, segments]);
}

function getCurrentVerse({ streams, segments }) {
  const range = findCurrentRange(streams);
  const { surah, firstVerse } = segments.at(-1);
  return range ? parseVerseKey(range.firstVerseKey) : { surah, verse: firstVerse };
}

export function PlanDashboard({ plan }) {
  const { t } = useTranslation('hifz');
  const { navigate } = useNavigation();
  const progress = useHifzProgress(plan);
  const milestoneCount = useMilestones().length;
  useHifzFeedbackRefresh();
  useMergedMilestones(progress.segments);

  const openPractice = (ranges, streamName) =>
    navigate('HifzPractice', { ranges, isRevision: streamName !== 'new' });
  return (
    <>
      <PlanSummaryCard progress={progress}>
        {milestoneCount > 0 && (
          <Badge
            icon="ribbon"
            tone="accent"
            label={t('milestones.count', { count: milestoneCount })}
          />
        )}
      </PlanSummaryCard>
      <Section title={t('common:today')}>
        <TodayStreams streams={progress.streams} onOpen={openPractice} />
      </Section>
      <Section
        title={t('progress')}
        actionLabel={t('milestones.title')}
        onAction={() => navigate('HifzMilestones')}
      >
        <CurrentSurahCard {...getCurrentVerse(progress)} />
        <ListCard>
          <ListRow
            icon="grid-outline"
            title={t('overview.title')}
            subtitle={t('overview.hint')}
            onPress={() => navigate('HifzOverview')}
          />
        </ListCard>
      </Section>
      <Section title={t('days.title')}>
        <PracticeDaysCard />
      </Section>
    </>
  );
}

import { getHeardVerses } from '@rehal/domain/hifz/confirmations';
import { listVerseStates } from '@rehal/domain/hifz/records';
import { isKnown } from '@rehal/domain/hifz/scheduling';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { GridScrollView } from '../../components/hifz/grid/GridScrollView';
import { SelectionActions } from '../../components/hifz/grid/SelectionActions';
import { StatusLegend } from '../../components/hifz/grid/StatusLegend';
import { VerseGrid } from '../../components/hifz/grid/VerseGrid';
import { MilestoneDialog } from '../../components/hifz/MilestoneDialog';
import { AppText, Button, Header, Notice, Screen } from '../../components/kit';
import { SurahBanner } from '../../components/quran/SurahBanner';
import { useHifzFeedback } from '../../hooks/hifz/useHifzFeedback';
import { useHifzSource, useMilestones } from '../../hooks/hifz/useHifzRecords';
import { useVerseMarking } from '../../hooks/hifz/useVerseMarking';
import { useVerseSelection } from '../../hooks/hifz/useVerseSelection';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useFormatters } from '../../hooks/useFormatters';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { joinDetails } from '../../utils/joinDetails';

function MilestoneNotice({ surah }) {
  const { t } = useTranslation('hifz');
  const { formatDate } = useFormatters();
  const achievedAt = useMilestones().find((milestone) => milestone.surah === surah)?.achievedAt;
  if (!achievedAt) return null;
  const message = t('milestones.completedOn', { date: formatDate(achievedAt, 'full') });
  return <Notice icon="ribbon" tone="accent" message={message} />;
}

/** The grid of `surah`, which opens at the optional `verse`. */
export function HifzSurahScreen({ route }) {
  const { surah, verse } = route.params;
  const { t } = useTranslation('hifz');
  const { getSurahName } = useVerseLabels();
  const { label } = useSelectedLearner();
  const source = useHifzSource();
  const { confirmations } = useHifzFeedback();
  const { setStatus, milestone } = useVerseMarking(source);
  const { selection, selectVerse, setSelection } = useVerseSelection();
  const states = useMemo(() => listVerseStates(source, { surah }), [source, surah]);
  const heardVerses = useMemo(() => getHeardVerses(confirmations, surah), [confirmations, surah]);
  const selectedStates = selection && states.slice(selection.firstVerse - 1, selection.lastVerse);

  function handleStatus(status) {
    setStatus(selectedStates, status);
    setSelection(null);
  }

  const countText = t('summary.verses', {
    known: states.filter(isKnown).length,
    total: states.length,
  });
  const subtitle = joinDetails([label, countText]);
  const footer = selection ? (
    <SelectionActions
      states={selectedStates}
      onSetStatus={handleStatus}
      onClear={() => setSelection(null)}
    />
  ) : (
    <Button
      variant="outline"
      label={t('grid.selectAll')}
      onPress={() => setSelection({ firstVerse: 1, lastVerse: states.length })}
    />
  );
  return (
    <Screen
      header={<Header title={getSurahName(surah)} subtitle={subtitle} />}
      footer={footer}
      isScrollable={false}
    >
      <GridScrollView initialVerse={verse}>
        <SurahBanner surah={surah} />
        <MilestoneNotice surah={surah} />
        <AppText color="mutedText">{t('grid.instruction')}</AppText>
        <VerseGrid
          states={states}
          heardVerses={heardVerses}
          selection={selection}
          onPress={selectVerse}
        />
        <StatusLegend showsHeard />
      </GridScrollView>
      <MilestoneDialog {...milestone} />
    </Screen>
  );
}

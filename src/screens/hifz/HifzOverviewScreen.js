import { groupSegmentsByJuz } from '@rehal/domain/hifz/progress';
import { useTranslation } from 'react-i18next';
import { JuzCard } from '../../components/hifz/JuzCard';
import { Header, Screen } from '../../components/kit';
import { useHifzPlan, useHifzProgress } from '../../hooks/hifz/useHifzRecords';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';

function JuzList({ plan }) {
  const groups = groupSegmentsByJuz(useHifzProgress(plan).segments, plan.direction);
  return groups.map((group) => (
    <JuzCard key={group.juz} group={group} isInitiallyExpanded={groups.length === 1} />
  ));
}

export function HifzOverviewScreen() {
  const { t } = useTranslation('hifz');
  const { label } = useSelectedLearner();
  const plan = useHifzPlan();
  return (
    <Screen header={<Header title={t('overview.title')} subtitle={label} />}>
      {plan && <JuzList plan={plan} />}
    </Screen>
  );
}

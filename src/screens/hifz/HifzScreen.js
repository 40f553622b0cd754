import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PlanDashboard } from '../../components/hifz/PlanDashboard';
import { EmptyState, Header, IconButton, LoadingState, Screen } from '../../components/kit';
import { SignInFlow } from '../../components/signIn/SignInFlow';
import { useSyncStatus } from '../../hooks/account/useSyncStatus';
import { useHifzLabels } from '../../hooks/hifz/useHifzLabels';
import { useHifzPlan } from '../../hooks/hifz/useHifzRecords';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useUser } from '../../hooks/useSession';
import { requestSync } from '../../store/sync';
import { joinDetails } from '../../utils/joinDetails';

/** Waits for the first sync, because a second plan would replace the one that it may bring. */
function PlanInvitation({ onStart }) {
  const { t } = useTranslation('hifz');
  const syncStatus = useSyncStatus();
  if (syncStatus.name === 'syncing' && syncStatus.syncedAtMs === null) return <LoadingState />;
  return (
    <EmptyState
      icon="ribbon-outline"
      tone="accent"
      title={t('welcome.title')}
      message={t('welcome.message')}
      actionLabel={t('welcome.action')}
      onAction={onStart}
    />
  );
}

export function HifzScreen({ navigation }) {
  const { t } = useTranslation('hifz');
  const { formatPlanScope } = useHifzLabels();
  const user = useUser();
  const { label } = useSelectedLearner();
  const plan = useHifzPlan();
  // Today's work may have been done on another device while this one stayed open.
  useFocusEffect(requestSync);
  if (!user?.displayName) return <SignInFlow />;

  const openPlanForm = () => navigation.navigate('HifzPlan');
  const header = (
    <Header
      title={t('title')}
      subtitle={joinDetails([label ?? user.displayName, plan && formatPlanScope(plan)])}
    >
      {plan && <IconButton icon="create-outline" label={t('plan.edit')} onPress={openPlanForm} />}
    </Header>
  );
  return (
    <Screen header={header}>
      {plan ? <PlanDashboard plan={plan} /> : <PlanInvitation onStart={openPlanForm} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLearnersQuery } from '../../api/learners';
import { useProgressQuery } from '../../api/reports';
import { WeakPoints } from '../../components/homework/WeakPoints';
import { Button, EmptyState, Header, QueryScreen, Screen } from '../../components/kit';
import { OpenCorrections } from '../../components/reports/OpenCorrections';
import { ProgressFigures } from '../../components/reports/ProgressFigures';
import { ProgressHistory } from '../../components/reports/ProgressHistory';
import { useRefreshActiveQueries } from '../../hooks/useRefreshActiveQueries';

function NoProgress() {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={t('progress.emptyTitle')}
      message={t('progress.emptyMessage')}
      actionLabel={t('progress.viewLessons')}
      onAction={() => navigate('MyLessons')}
    />
  );
}

function Progress({ learnerId, progress }) {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const { learnerName, lessons, openCorrectionCount, resolvedCorrectionCount } = progress;
  const hasCorrections = openCorrectionCount + resolvedCorrectionCount > 0;
  const isOwnLearner = useLearnersQuery().data?.some(({ id }) => id === learnerId);
  const footer = isOwnLearner && openCorrectionCount > 0 && (
    <Button
      icon="mic"
      label={t('progress.practise')}
      onPress={() => navigate('Practice', { learnerId })}
    />
  );
  return (
    <Screen
      header={<Header title={t('progress.title')} subtitle={learnerName} />}
      footer={footer}
      onRefresh={useRefreshActiveQueries()}
    >
      {!hasCorrections && lessons.length === 0 && <NoProgress />}
      {hasCorrections && <ProgressFigures progress={progress} />}
      <WeakPoints learnerId={learnerId} />
      {lessons.length > 0 && <ProgressHistory lessons={lessons} />}
      {hasCorrections && <OpenCorrections learnerId={learnerId} />}
    </Screen>
  );
}

export function ProgressScreen({ route }) {
  const { t } = useTranslation('reports');
  const { learnerId } = route.params;
  return (
    <QueryScreen query={useProgressQuery(learnerId)} title={t('progress.title')}>
      {(progress) => <Progress key={learnerId} learnerId={learnerId} progress={progress} />}
    </QueryScreen>
  );
}

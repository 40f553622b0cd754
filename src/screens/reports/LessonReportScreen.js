import { useNavigation } from '@react-navigation/native';
import { isMistake, isOpenCorrection } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { ReportHomework } from '../../components/homework/ReportHomework';
import { Button, Header, IconButton, Screen } from '../../components/kit';
import { CorrectionList } from '../../components/reports/CorrectionList';
import { PrivateNote } from '../../components/reports/PrivateNote';
import { ReportLoader } from '../../components/reports/ReportLoader';
import { ReportSummaryCard } from '../../components/reports/ReportSummaryCard';
import { ReportTrend } from '../../components/reports/ReportTrend';
import { useShareReport } from '../../hooks/reports/useShareReport';
import { useRefreshActiveQueries } from '../../hooks/useRefreshActiveQueries';
import { joinLabels } from '../../utils/joinDetails';

function LessonReport({ lesson, report, subtitle }) {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const shareReport = useShareReport();
  const { corrections } = report;
  const openCorrections = corrections.filter(isOpenCorrection);

  const header = (
    <Header title={t('report.title')} subtitle={subtitle}>
      <IconButton
        icon="share-outline"
        label={t('common:share')}
        onPress={() => shareReport(joinLabels([t('report.title'), subtitle]), report)}
      />
    </Header>
  );
  const footers = {
    tutor: lesson.outcome === 'attended' && (
      <Button
        icon="create-outline"
        label={t(report.grade ? 'report.edit' : 'report.write')}
        onPress={() => navigate('LessonReportEditor', { lessonId: lesson.id })}
      />
    ),
    student: openCorrections.length > 0 && (
      <Button
        icon="mic"
        label={t('report.practise')}
        onPress={() => navigate('Practice', { lessonId: lesson.id })}
      />
    ),
  };

  return (
    <Screen header={header} footer={footers[lesson.role]} onRefresh={useRefreshActiveQueries()}>
      <ReportSummaryCard lesson={lesson} report={report} />
      <PrivateNote report={report} />
      <CorrectionList title={t('toPractise')} corrections={openCorrections} />
      <ReportHomework report={report} />
      <ReportTrend lesson={lesson} />
      <CorrectionList
        title={t('categories.praise')}
        corrections={corrections.filter((item) => !isMistake(item))}
      />
      <CorrectionList
        title={t('fixed')}
        corrections={corrections.filter((item) => item.resolvedAt)}
      />
    </Screen>
  );
}

export function LessonReportScreen({ route }) {
  return (
    <ReportLoader lessonId={route.params.lessonId}>
      {(props) => <LessonReport {...props} />}
    </ReportLoader>
  );
}

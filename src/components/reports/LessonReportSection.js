import { useNavigation } from '@react-navigation/native';
import { isOpenCorrection } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { useReportQuery } from '../../api/reports';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, ListCard, ListRow, Notice, Section } from '../kit';
import { PrivateNote } from './PrivateNote';
import { ReportSummaryCard } from './ReportSummaryCard';

function ReportOverview({ lesson, report }) {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const params = { lessonId: lesson.id };
  const openCount = report.corrections.filter(isOpenCorrection).length;
  if (lesson.role === 'tutor' && !report.grade) {
    return (
      <Button
        icon="create-outline"
        label={t('report.write')}
        onPress={() => navigate('LessonReportEditor', params)}
      />
    );
  }
  return (
    <>
      <ReportSummaryCard lesson={lesson} report={report} />
      <PrivateNote report={report} />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('report.open')}
          subtitle={openCount > 0 && t('openCount', { count: openCount })}
          onPress={() => navigate('LessonReport', params)}
        />
      </ListCard>
    </>
  );
}

function AttendedLessonReport({ lesson }) {
  const { t } = useTranslation('reports');
  const { data: report, error, refetch } = useReportQuery(lesson.id);
  // A tutor gets 404 after a block.
  if (!report && (!error || error.status === 404)) return null;
  return (
    <Section title={t('report.title')}>
      {report ? (
        <ReportOverview lesson={lesson} report={report} />
      ) : (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          actionLabel={t('common:tryAgain')}
          onAction={() => refetch()}
        />
      )}
    </Section>
  );
}

/** Renders nothing unless the lesson was attended. */
export function LessonReportSection({ lesson }) {
  return lesson.outcome === 'attended' ? <AttendedLessonReport lesson={lesson} /> : null;
}

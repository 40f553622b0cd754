import { useTranslation } from 'react-i18next';
import { useAdminReportQuery, useResolutionMutation } from '../../api/admin';
import { DecisionButton } from '../../components/admin/DecisionButton';
import { ProblemReportCard } from '../../components/admin/ProblemReportCard';
import { ReportedLesson } from '../../components/admin/ReportedLesson';
import { ReportedMessages } from '../../components/admin/ReportedMessages';
import { Header, ListCard, ListRow, Notice, QueryView, Screen } from '../../components/kit';
import { useReportLabels } from '../../hooks/admin/useReportLabels';
import { useFormatters } from '../../hooks/useFormatters';

function ResolutionButtons({ report: { id, reporter, lesson } }) {
  const { formatMoney } = useFormatters();
  const mutation = useResolutionMutation(id);
  const name = useReportLabels().getPersonName(reporter);
  return (
    <>
      {lesson?.refundableMinor > 0 && (
        <DecisionButton
          name="refund"
          mutation={mutation}
          textValues={{ name, amount: formatMoney(lesson.refundableMinor, lesson.currency) }}
        />
      )}
      <DecisionButton name="settle" mutation={mutation} textValues={{ name }} />
    </>
  );
}

function ResolutionNotice({ report: { refundedMinor, resolutionNote, resolvedAt } }) {
  const { t } = useTranslation('admin');
  const { formatDate } = useFormatters();
  return (
    <Notice
      icon="checkmark-circle"
      title={t(refundedMinor > 0 ? 'decisions.refund.done' : 'decisions.settle.done')}
      message={[formatDate(resolvedAt, 'full'), resolutionNote].filter(Boolean).join('\n')}
    />
  );
}

export function AdminReportScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const { getPersonName } = useReportLabels();
  const query = useAdminReportQuery(route.params.reportId);
  const isOpen = query.data?.problemReport.status === 'open';
  return (
    <Screen
      header={<Header title={t('reports.report')} />}
      footer={isOpen && <ResolutionButtons report={query.data.problemReport} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ problemReport: report, messages }) => (
          <>
            {!isOpen && <ResolutionNotice report={report} />}
            <ProblemReportCard report={report} />
            {report.lesson && <ReportedLesson lesson={report.lesson} />}
            {messages.length > 0 && <ReportedMessages report={report} messages={messages} />}
            {report.reportedUser.isTutor && (
              <ListCard>
                <ListRow
                  icon="person-outline"
                  title={getPersonName(report.reportedUser)}
                  subtitle={t('reports.openTutor')}
                  onPress={() =>
                    navigation.navigate('AdminTutor', { tutorId: report.reportedUser.id })
                  }
                />
              </ListCard>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

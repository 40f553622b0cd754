import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminReportsQuery } from '../../api/admin';
import { ProblemReportCard } from '../../components/admin/ProblemReportCard';
import { EmptyState, Header, PagedList, Screen, SegmentedControl } from '../../components/kit';

const STATUSES = ['open', 'resolved'];

export function AdminReportsScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const [status, setStatus] = useState(STATUSES[0]);
  const query = useAdminReportsQuery(status);
  const options = STATUSES.map((value) => ({ value, label: t(`reports.${value}.label`) }));
  return (
    <Screen isScrollable={false} header={<Header title={t('reports.title')} />}>
      <PagedList
        query={query}
        header={
          <SegmentedControl
            label={t('reports.title')}
            options={options}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(report) => (
          <ProblemReportCard
            report={report}
            onPress={() => navigation.navigate('AdminReport', { reportId: report.id })}
          />
        )}
        emptyState={<EmptyState icon="checkmark-done" title={t(`reports.${status}.empty`)} />}
      />
    </Screen>
  );
}

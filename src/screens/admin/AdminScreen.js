import { useTranslation } from 'react-i18next';
import { useAdminSummaryQuery } from '../../api/admin';
import { DeletedTutorBalances } from '../../components/account/DeletedTutorBalances';
import { QueueRow } from '../../components/admin/QueueRow';
import { Header, ListCard, ListRow, QueryView, Screen, Section } from '../../components/kit';

export function AdminScreen({ navigation: { navigate } }) {
  const { t } = useTranslation('admin');
  const query = useAdminSummaryQuery();
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ pendingTutorCount, openReportCount }) => (
          <>
            <Section title={t('teaching:waiting.title')}>
              <ListCard>
                <QueueRow
                  icon="ribbon-outline"
                  tone="accent"
                  title={t('home.certificates')}
                  subtitle={t('home.certificatesHint')}
                  count={pendingTutorCount}
                  onPress={() => navigate('AdminTutors', { status: 'pending' })}
                />
                <QueueRow
                  icon="flag-outline"
                  tone="rose"
                  title={t('reports.title')}
                  subtitle={t('home.reportsHint')}
                  count={openReportCount}
                  onPress={() => navigate('AdminReports')}
                />
              </ListCard>
            </Section>
            <Section title={t('tutors.title')}>
              <ListCard>
                <ListRow
                  icon="wallet-outline"
                  title={t('teaching:earnings.payouts')}
                  subtitle={t('home.payoutsHint')}
                  onPress={() => navigate('AdminTutors', { status: 'payable' })}
                />
                <ListRow
                  icon="people-outline"
                  title={t('home.tutors')}
                  subtitle={t('home.tutorsHint')}
                  onPress={() => navigate('AdminTutors', { status: 'all' })}
                />
              </ListCard>
            </Section>
            <DeletedTutorBalances />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

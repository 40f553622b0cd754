import { useTranslation } from 'react-i18next';
import { useDashboardQuery, useEarningsQuery } from '../../../api/teaching';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText, EmptyState, ListCard, Section } from '../../kit';
import { PayoutAccountRow } from '../profile/PayoutAccountRow';
import { QueryPane } from '../QueryPane';
import { BalanceHero } from './BalanceHero';
import { MonthCard } from './MonthCard';
import { PayoutRow } from './PayoutRow';

function MonthList({ months }) {
  const { t } = useTranslation('teaching');
  if (months.length === 0) {
    return (
      <EmptyState
        icon="wallet-outline"
        title={t('earnings.emptyTitle')}
        message={t('earnings.emptyMessage')}
      />
    );
  }
  return (
    <Section title={t('earnings.byMonth')}>
      {months.map((summary) => (
        <MonthCard key={summary.month + summary.currency} summary={summary} />
      ))}
    </Section>
  );
}

export function EarningsPane() {
  const { t } = useTranslation('teaching');
  const { formatNumber } = useFormatters();
  const tutor = useDashboardQuery().data?.tutor;
  return (
    <QueryPane query={useEarningsQuery()}>
      {({ platformFeePercent, totals, months, payouts }) => (
        <>
          <BalanceHero totals={totals} />
          {platformFeePercent > 0 && (
            <AppText variant="caption" color="mutedText">
              {t('earnings.fee', { percent: formatNumber(platformFeePercent) })}
            </AppText>
          )}
          <MonthList months={months} />
          <Section title={t('earnings.payouts')}>
            <ListCard>
              {tutor && <PayoutAccountRow tutor={tutor} />}
              {payouts.map((payout) => (
                <PayoutRow key={payout.id} payout={payout} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </QueryPane>
  );
}

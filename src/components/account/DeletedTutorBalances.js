import { useTranslation } from 'react-i18next';
import { useDeletedTutorBalancesQuery, useSettlementMutation } from '../../api/deletedTutors';
import { useFormatters } from '../../hooks/useFormatters';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';
import { joinDetails } from '../../utils/joinDetails';
import { ListCard, ListRow, Section } from '../kit';

/** For administrators. Renders nothing while no deleted tutor is owed money. */
export function DeletedTutorBalances() {
  const { t } = useTranslation('account');
  const { formatDate, formatMoney } = useFormatters();
  const balances = useDeletedTutorBalancesQuery().data?.balances ?? [];
  const { mutate, isPending } = useSettlementMutation();
  if (balances.length === 0) return null;

  const formatBalance = ({ balanceMinor, currency }) => formatMoney(balanceMinor, currency);

  async function requestSettlement(balance) {
    const isConfirmed = await requestConfirmation({
      title: t('deletedTutors.confirmTitle', { amount: formatBalance(balance) }),
      message: t('deletedTutors.confirmMessage'),
      confirmLabel: t('admin:decisions.confirm'),
    });
    if (!isConfirmed) return;
    mutate(balance, {
      onSuccess: () => showToast(t('admin:payouts.done')),
      onError: showErrorToast,
    });
  }

  return (
    <Section title={t('deletedTutors.title')}>
      <ListCard>
        {balances.map((balance) => (
          <ListRow
            key={`${balance.tutorId}/${balance.currency}`}
            icon="wallet-outline"
            tone="accent"
            title={t('admin:payouts.owed', { amount: formatBalance(balance) })}
            subtitle={joinDetails([formatDate(balance.deletedAt, 'full'), balance.tutorId])}
            isDisabled={isPending}
            onPress={() => requestSettlement(balance)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

import { useFormatters } from '../../../hooks/useFormatters';
import { AppText, ListRow } from '../../kit';

export function PayoutRow({ payout: { amountMinor, currency, reference, createdAt } }) {
  const { formatDate, formatMoney } = useFormatters();
  const amount = formatMoney(amountMinor, currency, { showsFraction: true });
  return (
    <ListRow
      icon="checkmark-done"
      title={formatDate(createdAt, 'full')}
      subtitle={reference}
      trailing={<AppText variant="bodyStrong">{amount}</AppText>}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { AmountRow, AppText, Card, Column } from '../../kit';

const AMOUNT_NAMES = ['earned', 'upcoming', 'refunded', 'paidOut'];

export function MonthCard({ summary }) {
  const { t } = useTranslation('teaching');
  const { formatDate } = useFormatters();
  const amountNames = AMOUNT_NAMES.filter(
    (name) => name === 'earned' || summary[`${name}Minor`] !== 0,
  );
  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="header">
          {formatDate(`${summary.month}-01`, 'monthYear', 'UTC')}
        </AppText>
        {amountNames.map((name) => (
          <AmountRow
            key={name}
            label={t(`earnings.${name}`)}
            amountMinor={summary[`${name}Minor`]}
            currency={summary.currency}
          />
        ))}
      </Column>
    </Card>
  );
}

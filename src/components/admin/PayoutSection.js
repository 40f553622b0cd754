import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Column, Field, ListCard, Section, UserText } from '../kit';
import { PayoutRow } from '../teaching/earnings/PayoutRow';
import { PayoutButton } from './PayoutButton';

export function PayoutSection({ tutor, payouts }) {
  const { t } = useTranslation('admin');
  const balances =
    tutor.balances.length > 0 ? tutor.balances : [{ currency: tutor.currency, balanceMinor: 0 }];
  return (
    <Section title={t('teaching:earnings.payouts')}>
      <Card>
        <Field label={t('teaching:profile.payoutAccount')}>
          <UserText selectable color="mutedText">
            {tutor.payoutAccountId || t('payouts.noAccount')}
          </UserText>
        </Field>
        {balances.map((balance) => (
          <Column key={balance.currency} gap="md">
            <AmountRow
              label={t('teaching:earnings.balance')}
              amountMinor={balance.balanceMinor}
              currency={balance.currency}
            />
            {balance.balanceMinor > 0 && (
              <PayoutButton key={payouts[0]?.id} tutorId={tutor.id} balance={balance} />
            )}
          </Column>
        ))}
      </Card>
      {payouts.length > 0 && (
        <ListCard>
          {payouts.map((payout) => (
            <PayoutRow key={payout.id} payout={payout} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function AmountRow({ label, amountMinor, currency }) {
  const { formatMoney } = useFormatters();
  return (
    <Row>
      <Column isFlexible>
        <AppText>{label}</AppText>
      </Column>
      <AppText variant="bodyStrong">
        {formatMoney(amountMinor, currency, { showsFraction: true })}
      </AppText>
    </Row>
  );
}

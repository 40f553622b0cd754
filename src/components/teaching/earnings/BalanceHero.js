import { useTranslation } from 'react-i18next';
import { Column, HeroCard, Row } from '../../kit';
import { AmountFigure } from './AmountFigure';

function CurrencyTotals({ totals }) {
  const { t } = useTranslation('teaching');
  const renderFigure = (name, variant) => (
    <AmountFigure
      isOnHero
      variant={variant}
      label={t(`earnings.${name}`)}
      amountMinor={totals[`${name}Minor`]}
      currency={totals.currency}
    />
  );
  return (
    <Column gap="sm">
      {renderFigure('balance', 'tabTitle')}
      <Row isWrapping>
        {renderFigure('upcoming', 'header')}
        {renderFigure('paidOut', 'header')}
      </Row>
    </Column>
  );
}

export function BalanceHero({ totals }) {
  return (
    <HeroCard>
      {totals.map((currencyTotals) => (
        <CurrencyTotals key={currencyTotals.currency} totals={currencyTotals} />
      ))}
    </HeroCard>
  );
}

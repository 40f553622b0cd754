import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../kit';
import { AmountFigure } from '../earnings/AmountFigure';

export function EarningsSummary({ earnings }) {
  const { t } = useTranslation('teaching');
  // The first item is in the profile's currency. A former currency shows only while it has amounts.
  const currentEarnings = earnings.filter(
    (item, index) => index === 0 || item.earnedThisMonthMinor !== 0 || item.upcomingMinor !== 0,
  );
  return (
    <Card>
      {currentEarnings.map(({ currency, earnedThisMonthMinor, upcomingMinor }) => (
        <Row key={currency} isWrapping>
          <AmountFigure
            label={t('earnings.thisMonth')}
            amountMinor={earnedThisMonthMinor}
            currency={currency}
          />
          <AmountFigure
            label={t('earnings.upcoming')}
            amountMinor={upcomingMinor}
            currency={currency}
          />
        </Row>
      ))}
    </Card>
  );
}

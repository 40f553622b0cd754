import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, Row } from '../kit';

export function TutorStatusBadges({ tutor }) {
  const { t } = useTranslation('admin');
  const { formatMoney } = useFormatters();
  const payableBalances = tutor.balances.filter(({ balanceMinor }) => balanceMinor > 0);
  return (
    <Row isWrapping gap="xs">
      {tutor.isSuspended && <Badge tone="danger" icon="ban" label={t('statuses.suspended')} />}
      {tutor.certificateStatus === 'pending' && (
        <Badge tone="warning" icon="hourglass" label={t('statuses.pending')} />
      )}
      {tutor.isVerified ? (
        <Badge tone="primary" icon="shield-checkmark" label={t('statuses.verified')} />
      ) : (
        <Badge label={t('statuses.unverified')} />
      )}
      <Badge label={t(`tutors:genders.${tutor.gender}`)} />
      {!tutor.active && <Badge label={t('statuses.paused')} />}
      {payableBalances.map(({ currency, balanceMinor }) => (
        <Badge
          key={currency}
          tone="accent"
          label={t('payouts.owed', { amount: formatMoney(balanceMinor, currency) })}
        />
      ))}
    </Row>
  );
}

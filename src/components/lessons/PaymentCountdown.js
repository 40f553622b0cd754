import { getEpochMs, SECOND_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/useNow';
import { formatTimer } from '../../utils/formatters';
import { Badge } from '../kit';

export function PaymentCountdown({ expiresAt }) {
  const { t } = useTranslation('lessons');
  const remainingMs = getEpochMs(expiresAt) - useServerNow(SECOND_MS);
  const label =
    remainingMs > 0
      ? t('payment.timeLeft', { timer: formatTimer(remainingMs) })
      : t('errors.hold_expired');
  return <Badge tone="warning" icon="time" label={label} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});

import { useTranslation } from 'react-i18next';
import { NETWORK_ERROR_CODE } from '../api/ApiError';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error.code === NETWORK_ERROR_CODE;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={getErrorMessage(error)}
      message={isOffline ? t('offlineHint') : undefined}
      actionLabel={t('tryAgain')}
      onAction={onRetry}
    />
  );
}

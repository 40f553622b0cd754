import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="refresh-outline"
      tone="warning"
      title={t('crash.title')}
      message={t('crash.message')}
      actionLabel={t('crash.restart')}
      onAction={resetErrorBoundary}
    />
  );
}

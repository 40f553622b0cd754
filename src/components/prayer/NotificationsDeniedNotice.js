import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/errorMessages';
import { Notice } from '../kit';

/** Renders nothing unless the system has denied notifications. */
export function NotificationsDeniedNotice() {
  const { t } = useTranslation('prayer');
  const { notifications } = useServices();
  const { isDenied } = useNotificationPermission();
  if (!isDenied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('notifications.deniedTitle')}
      message={t('notifications.deniedMessage')}
      actionLabel={t('openSettings')}
      onAction={() => notifications.openSettings().catch(showErrorToast)}
    />
  );
}

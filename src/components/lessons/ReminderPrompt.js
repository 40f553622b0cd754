import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { Notice } from '../kit';

/** Gives the reason before the system asks. Renders nothing once the user has answered. */
export function ReminderPrompt() {
  const { t } = useTranslation('lessons');
  const { isGranted, isDenied, requestPermission } = useNotificationPermission();
  if (isGranted || isDenied) return null;
  return (
    <Notice
      icon="notifications-outline"
      message={t('reminders.message')}
      actionLabel={t('reminders.action')}
      onAction={requestPermission}
    />
  );
}

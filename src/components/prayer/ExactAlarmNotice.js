import { useTranslation } from 'react-i18next';
import { useExactAlarmSettings } from '../../hooks/reminders/useExactAlarmSettings';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { Notice } from '../kit';

/** Shown on Android until the user has opened the setting once. */
export function ExactAlarmNotice() {
  const { t } = useTranslation('prayer');
  const { isGranted } = useNotificationPermission();
  const { isAvailable, hasOpened, openSettings } = useExactAlarmSettings();
  if (!isGranted || !isAvailable || hasOpened) return null;
  return (
    <Notice
      tone="accent"
      icon="alarm"
      title={t('notifications.exactTitle')}
      message={t('notifications.exactMessage')}
      actionLabel={t('openSettings')}
      onAction={openSettings}
    />
  );
}

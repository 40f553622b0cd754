import { useTranslation } from 'react-i18next';
import { Header, ListCard, ListRow, Notice, Screen } from '../../components/kit';
import { LessonReminderSection } from '../../components/prayer/LessonReminderSection';
import { NotificationsDeniedNotice } from '../../components/prayer/NotificationsDeniedNotice';
import { PrayerReminderSection } from '../../components/prayer/PrayerReminderSection';
import { useExactAlarmSettings } from '../../hooks/reminders/useExactAlarmSettings';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useUser } from '../../hooks/useSession';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('prayer');
  const { isGranted, isDenied, requestPermission } = useNotificationPermission();
  const exactAlarmSettings = useExactAlarmSettings();
  const user = useUser();
  return (
    <Screen header={<Header title={t('notifications.title')} />}>
      <NotificationsDeniedNotice />
      {!isGranted && !isDenied && (
        <Notice
          icon="notifications"
          message={t('notifications.requestMessage')}
          actionLabel={t('notifications.request')}
          onAction={requestPermission}
        />
      )}
      {exactAlarmSettings.isAvailable && (
        <ListCard>
          <ListRow
            icon="alarm-outline"
            tone="accent"
            title={t('notifications.exactTitle')}
            subtitle={t('notifications.exactMessage')}
            onPress={exactAlarmSettings.openSettings}
          />
        </ListCard>
      )}
      {user && <LessonReminderSection />}
      <PrayerReminderSection />
    </Screen>
  );
}

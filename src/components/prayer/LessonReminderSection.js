import { LESSON_LEAD_MINUTES } from '@rehal/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useOffsetFormatter } from '../../hooks/reminders/useOffsetFormatter';
import {
  setLessonLeadEnabled,
  useNotificationSettingsStore,
} from '../../store/notificationSettings';
import { ListCard, Section, SwitchRow } from '../kit';

export function LessonReminderSection() {
  const { t } = useTranslation('prayer');
  const formatOffset = useOffsetFormatter();
  const enabledLeadMinutes = useNotificationSettingsStore((state) => state.lessonLeadMinutes);
  const { isGranted, isDenied, requestPermission } = useNotificationPermission();

  async function handleChange(leadMin, isEnabled) {
    if (isGranted || (await requestPermission())) setLessonLeadEnabled(leadMin, isEnabled);
  }

  return (
    <Section title={t('notifications.lessons')}>
      <ListCard>
        {LESSON_LEAD_MINUTES.map((leadMin) => (
          <SwitchRow
            key={leadMin}
            title={formatOffset(-leadMin)}
            value={isGranted && enabledLeadMinutes.includes(leadMin)}
            isDisabled={isDenied}
            onChange={(isEnabled) => handleChange(leadMin, isEnabled)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

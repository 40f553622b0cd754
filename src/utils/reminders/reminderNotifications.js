import { MINUTES_PER_DAY } from '@rehal/domain/time';
import i18next, { t } from 'i18next';
import { createFormatters } from '../formatters';
import { joinLabels } from '../joinDetails';
import { getLocationLabel } from '../locationLabels';

function describePrayerReminder({ prayerKey, time, offsetMin }, formatters, prayerSettings) {
  const prayer = t(`prayer:names.${prayerKey}`);
  // "It is time for" would call to prayer at sunrise, so such an event has a title of its own.
  const onTimeKeys = [`prayer:notification.eventNow.${prayerKey}`, 'prayer:notification.prayerNow'];
  const offsetKey = offsetMin < 0 ? 'prayerBefore' : 'prayerAfter';
  return {
    title:
      offsetMin === 0
        ? t(onTimeKeys, { prayer })
        : t(`prayer:notification.${offsetKey}`, { prayer, count: Math.abs(offsetMin) }),
    body: joinLabels([
      formatters.formatTime(time, prayerSettings.tz),
      getLocationLabel(prayerSettings),
    ]),
    data: { prayerKey },
  };
}

function describeLessonReminder({ lesson, leadMin }, formatters) {
  return {
    title:
      leadMin === MINUTES_PER_DAY
        ? t('prayer:notification.lessonTomorrow')
        : t('prayer:notification.lessonSoon', { duration: formatters.formatDuration(leadMin) }),
    body: t('prayer:notification.lessonBody', {
      name: lesson.otherPersonName,
      time: formatters.formatTime(lesson.startAt),
    }),
    data: { lessonId: lesson.lessonId },
  };
}

/** Each kind of reminder has an Android channel, whose id is the kind. */
export function getChannelNames() {
  return { prayer: t('prayer:notifications.prayers'), lesson: t('prayer:notifications.lessons') };
}

/** Gives each planned reminder its text in the app language. */
export function createReminderNotifications(reminders, prayerSettings, locale) {
  const formatters = createFormatters({
    t,
    language: i18next.language,
    // A notification is read beside the phone's own clock.
    viewerTz: locale.getTimeZone(),
    uses24HourClock: locale.uses24HourClock(),
  });
  return reminders.map((reminder) => ({
    id: reminder.id,
    fireAt: reminder.fireAt,
    channelId: reminder.kind,
    ...(reminder.kind === 'prayer'
      ? describePrayerReminder(reminder, formatters, prayerSettings)
      : describeLessonReminder(reminder, formatters)),
  }));
}

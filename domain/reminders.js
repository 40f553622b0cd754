import { listPrayerEventsAround } from './prayerTimes.js';
import { addMinutes, DAY_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './time.js';

export const MAX_REMINDER_OFFSET_MINUTES = 30;
export const LESSON_LEAD_MINUTES = [MINUTES_PER_DAY, MINUTES_PER_HOUR, 10];
export const DEFAULT_LESSON_LEAD_MINUTES = [MINUTES_PER_HOUR, 10];
const PRAYER_REMINDER_DAY_COUNT = 7;
// iOS keeps at most this many pending notifications for an app.
export const MAX_REMINDER_COUNT = 64;

export function hasPrayerReminders({ reminders }) {
  return Object.values(reminders).some(({ on }) => on);
}

function listPrayerReminders(settings, nowMs) {
  if (!settings || !hasPrayerReminders(settings)) return [];
  const horizonMs = nowMs + PRAYER_REMINDER_DAY_COUNT * DAY_MS;
  // The extra day covers an Imsak or Fajr reminder that falls on the evening before its date.
  return listPrayerEventsAround(settings, nowMs, PRAYER_REMINDER_DAY_COUNT + 1)
    .filter(({ prayerKey }) => settings.reminders[prayerKey]?.on)
    .map(({ date, prayerKey, time }) => {
      const { offsetMin } = settings.reminders[prayerKey];
      const id = `prayer/${date}/${prayerKey}`;
      return {
        id,
        kind: 'prayer',
        fireAt: addMinutes(time, offsetMin),
        prayerKey,
        time,
        offsetMin,
      };
    })
    .filter(({ fireAt }) => fireAt <= horizonMs);
}

function listLessonReminders(lessons, lessonLeadMinutes) {
  const lessonsById = new Map(lessons.map((lesson) => [lesson.lessonId, lesson]));
  return [...lessonsById.values()].flatMap((lesson) =>
    lessonLeadMinutes.map((leadMin) => {
      const id = `lesson/${lesson.lessonId}/${leadMin}`;
      return { id, kind: 'lesson', fireAt: addMinutes(lesson.startAt, -leadMin), lesson, leadMin };
    }),
  );
}

/**
 * Returns the future reminders that fit in the phone's limit, earliest first. A reminder's `id` is
 * the same in every plan. `prayerSettings` is null until a location is chosen.
 */
export function planReminders({ nowMs, prayerSettings, lessons, lessonLeadMinutes }) {
  return [
    ...listLessonReminders(lessons, lessonLeadMinutes),
    ...listPrayerReminders(prayerSettings, nowMs),
  ]
    .filter(({ fireAt }) => fireAt > nowMs)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}

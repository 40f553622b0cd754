import { addMinutes } from '@rehal/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useReminderScheduler } from '../../../src/hooks/reminders/useReminderScheduler';
import { PrayerScreen } from '../../../src/screens/prayer/PrayerScreen';
import { setLessonReminders } from '../../../src/store/lessonReminders';
import { loadAccountStores, loadDeviceStores } from '../../../src/store/persistence';
import { setPrayerLocation, updatePrayerReminder } from '../../../src/store/prayerSettings';
import { GUEST_SCOPE } from '../../../src/store/storage';
import { createFakeNotifications } from '../../fakes/fakeNotifications';
import { CAIRO, MAKKAH } from '../../support/prayerLocations';
import { changeLanguage } from '../support/languages';
import { renderScreen } from '../support/renderScreen';

const LESSON = { lessonId: 'first', startAt: '2070-01-08T17:00:00Z', otherPersonName: 'Maryam' };

function ScheduledPrayerScreen(props) {
  useReminderScheduler();
  return <PrayerScreen {...props} />;
}

/** Runs `applyChange` and waits for the rescheduling that follows, which uses no timer. */
function applyAndSettle(applyChange) {
  return act(async () => {
    await applyChange();
    await new Promise(setImmediate);
  });
}

async function renderScheduler(notificationOptions) {
  const notifications = createFakeNotifications(notificationOptions);
  const services = renderScreen(ScheduledPrayerScreen, { services: { notifications } });
  await applyAndSettle(() => {});
  return services;
}

function returnToForeground() {
  return applyAndSettle(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  await Promise.all([loadDeviceStores(), loadAccountStores('student')]);
  await changeLanguage('en');
  setPrayerLocation(MAKKAH);
});

test('keeps only the last of several rapid changes', async () => {
  const { notifications } = await renderScheduler();
  await applyAndSettle(async () => {
    updatePrayerReminder('fajr', { on: true });
    await notifications.listScheduledIds();
    updatePrayerReminder('fajr', { on: false });
    updatePrayerReminder('asr', { on: true, offsetMin: 1 });
  });
  const titles = new Set(notifications.listPending().map(({ title }) => title));
  expect([...titles]).toEqual(['Asr began 1 minute ago']);
});

test.each([
  ['fajr', 'It is time for Fajr'],
  ['sunrise', 'The sun is rising'],
])('titles an on-time %s reminder "%s"', async (prayerKey, expectedTitle) => {
  updatePrayerReminder(prayerKey, { on: true });
  const { notifications } = await renderScheduler();
  expect(notifications.listPending()[0].title).toBe(expectedTitle);
});

test('reschedules for a new location', async () => {
  updatePrayerReminder('fajr', { on: true });
  const { notifications } = await renderScheduler();
  await applyAndSettle(() => setPrayerLocation(CAIRO));
  const labels = new Set(notifications.listPending().map(({ body }) => body.split(' · ')[1]));
  expect([...labels]).toEqual(['Cairo']);
});

test('reschedules in a new language, with its plural form', async () => {
  updatePrayerReminder('fajr', { on: true, offsetMin: -10 });
  const { notifications } = await renderScheduler();
  await applyAndSettle(() => changeLanguage('ar'));
  expect(notifications.listPending()[0].title).toBe('الفجر بعد 10 دقائق');
});

test("uses the phone's new zone after a return to the foreground", async () => {
  setLessonReminders([LESSON]);
  const { notifications, locale } = await renderScheduler();
  locale.getTimeZone = () => 'Asia/Riyadh';
  await returnToForeground();
  expect(notifications.listPending()[0].body).toBe('With Maryam at 20:00');
});

test('reminds of a lesson 60 and 10 minutes before it', async () => {
  const { notifications } = await renderScheduler();
  await applyAndSettle(() => setLessonReminders([LESSON]));
  expect(notifications.listPending()).toMatchObject([
    { fireAt: addMinutes(LESSON.startAt, -60), data: { lessonId: 'first' } },
    { fireAt: addMinutes(LESSON.startAt, -10), data: { lessonId: 'first' } },
  ]);
});

test("cancels an account's lesson reminders when it signs out", async () => {
  setLessonReminders([LESSON]);
  const { notifications } = await renderScheduler();
  await applyAndSettle(() => loadAccountStores(GUEST_SCOPE));
  expect(notifications.listPending()).toEqual([]);
});

test('reports a failure and schedules on the next attempt', async () => {
  setLessonReminders([LESSON]);
  const setChannels = jest.fn().mockRejectedValueOnce(new Error('service is unavailable'));
  const { notifications } = await renderScheduler({ setChannels });
  expect(screen.getByText(/could not be set/)).toBeOnTheScreen();
  await returnToForeground();
  expect(notifications.listPending()).toHaveLength(2);
});

test('leaves the bell off when the prompt is refused', async () => {
  await renderScheduler({
    permission: 'undetermined',
    requestPermission: async () => 'undetermined',
  });
  await applyAndSettle(() => fireEvent.press(screen.getByLabelText('Fajr reminder')));
  expect(screen.getByLabelText('Fajr reminder')).not.toBeChecked();
});

test('offers the exact-alarm setting until it has been opened', async () => {
  updatePrayerReminder('fajr', { on: true });
  const openExactAlarmSettings = jest.fn().mockResolvedValue();
  await renderScheduler({ hasExactAlarmSetting: () => true, openExactAlarmSettings });
  await applyAndSettle(() => fireEvent.press(screen.getByText('Open settings')));
  expect(openExactAlarmSettings).toHaveBeenCalled();
  expect(screen.queryByText('Get reminders on the minute')).toBeNull();
});

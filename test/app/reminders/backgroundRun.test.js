import '../../../src/i18n';
import { getStorageKey, writeStoredItem } from '../../../src/store/storage';
import { rescheduleStoredReminders } from '../../../src/utils/reminders/rescheduleReminders';
import { createFakeNotifications } from '../../fakes/fakeNotifications';
import { MAKKAH } from '../../support/prayerLocations';
import { createFakeServices } from '../support/fakeServices';

function writeStore(scope, name, state) {
  return writeStoredItem(getStorageKey(scope, name), { version: 1, state });
}

test('schedules from storage alone when the app has not started', async () => {
  const lesson = { lessonId: 'first', startAt: '2070-01-08T17:00:00Z', otherPersonName: 'Maryam' };
  const reminders = { fajr: { on: true, offsetMin: -5 } };
  await writeStore('device', 'preferences', { appLang: 'fr' });
  await writeStore('device', 'user', { user: { id: 'student' } });
  await writeStore('device', 'prayerSettings', { location: MAKKAH, reminders });
  await writeStore('student', 'lessonReminders', { lessons: [lesson] });
  const notifications = createFakeNotifications();

  await rescheduleStoredReminders(createFakeServices({ notifications }));

  expect(notifications.listPending().at(0).title).toBe('Fajr dans 5 minutes');
  expect(notifications.listPending().at(-1).body).toBe('Avec Maryam à 17:00');
});

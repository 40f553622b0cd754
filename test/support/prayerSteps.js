import {
  NOTIFICATION_PERMISSION_KEY,
  SCHEDULED_NOTIFICATIONS_KEY,
} from '../../dev/browser/storedNotifications.js';

/** Opens `path` with saved prayer `settings`, on a phone whose clock starts at `now`. */
export async function openPrayerPhone(
  openPhone,
  path,
  { settings = {}, now, permission = 'undetermined', ...phoneOptions },
) {
  const page = await openPhone('about:blank', phoneOptions);
  await page.clock.setSystemTime(now);
  await page.addInitScript(
    (items) => {
      for (const [key, value] of Object.entries(items)) localStorage[key] ??= value;
    },
    {
      'rehal/device/prayerSettings': JSON.stringify({ version: 1, state: settings }),
      [NOTIFICATION_PERMISSION_KEY]: permission,
    },
  );
  await page.goto(path);
  return page;
}

export function listScheduledNotifications(page) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key)) ?? [],
    SCHEDULED_NOTIFICATIONS_KEY,
  );
}

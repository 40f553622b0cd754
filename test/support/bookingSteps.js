import { WEEKDAYS } from '@rehal/domain/marketplace/timesOfDay';
import { MINUTES_PER_HOUR } from '@rehal/domain/time';
import { test as browserTest } from './browserFixtures.js';
import { createStudent, createTutor } from './marketplace.js';
import { getButton } from './pageControls.js';

// A Monday. London moves to summer time on 26 March 2028, and Cairo only on 28 April.
const NOW = new Date('2028-03-13T09:00:00Z');
const CAIRO_EVENINGS = {
  tz: 'Africa/Cairo',
  rules: WEEKDAYS.map((weekday) => ({
    weekday,
    startMin: 17 * MINUTES_PER_HOUR,
    endMin: 21 * MINUTES_PER_HOUR,
  })),
};

/** An empty server at a fixed time, with a student in London and a tutor in Cairo. */
export const test = browserTest.extend({
  serverOptions: { shouldSeed: false },

  async tutor({ server }, provideFixture) {
    await server.setClock(NOW);
    await provideFixture(
      await createTutor(server, { tz: 'Africa/Cairo', availability: CAIRO_EVENINGS }),
    );
  },

  // Depends on `tutor`, which sets the clock.
  async student({ server, tutor: _tutor }, provideFixture) {
    await provideFixture(await createStudent(server, { tz: 'Europe/London' }));
  },
});

/** `buttonName` is "Approve" or "Decline". */
export function submitCheckoutPage(page, buttonName) {
  return getButton(page.frameLocator('iframe[title="Checkout"]'), buttonName).click();
}

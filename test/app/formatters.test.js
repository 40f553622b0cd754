import { APP_LANGUAGE_CODES } from '@rehal/domain/languages';
import { getFixedT } from 'i18next';
import { createFormatters, formatTimer } from '../../src/utils/formatters';
import { changeLanguage } from './support/languages';

function getFormatters({ language = 'en', uses24HourClock = true } = {}) {
  return createFormatters({
    t: getFixedT(language),
    language,
    viewerTz: 'Europe/London',
    uses24HourClock,
  });
}

beforeAll(async () => {
  for (const language of APP_LANGUAGE_CODES) await changeLanguage(language);
});

test("formats a time in the viewer's zone", () => {
  expect(getFormatters().formatTime('2027-06-21T16:00:00Z')).toBe('17:00');
});

test('formats a time in another zone on a 12-hour clock', () => {
  const { formatTime } = getFormatters({ uses24HourClock: false });
  expect(formatTime('2027-01-11T17:00:00Z', 'Africa/Cairo')).toMatch(/^7:00\spm$/);
});

test("names tomorrow by the viewer's midnight, not UTC's", () => {
  expect(getFormatters().formatRelativeDay('2027-06-21T23:30:00Z', '2027-06-21T12:00:00Z')).toBe(
    'Tomorrow',
  );
});

test.each([
  ['en', 800, 'USD', '$8'],
  ['en', 1250, 'GBP', '£12.50'],
  ['ar', 800, 'USD', '\u200f8\u00a0US$\u200e\u200f'],
  ['ur', 800, 'USD', '\u200f\u200e$8\u200f'],
  ['fr', 1250, 'EUR', '12,50\u00a0€'],
])('in %s, formats %d minor units of %s as %s', (language, amountMinor, currency, expectedText) => {
  expect(getFormatters({ language }).formatMoney(amountMinor, currency)).toBe(expectedText);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [72, '1 h 12 min'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(getFormatters().formatDuration(minutes)).toBe(expectedText);
});

test('gives hours their plural form in Urdu', () => {
  expect(getFormatters({ language: 'ur' }).formatDuration(120)).toBe('2 گھنٹے');
});

test.each([
  [1, '0:01'],
  [-5000, '0:00'],
  [3_845_000, '1:04:05'],
])('formats a timer of %d ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePrayerTimes, PRAYER_KEYS } from '@rehal/domain/prayerTimes';
import { planReminders } from '@rehal/domain/reminders';
import { addMinutes } from '@rehal/domain/time';
import { MAKKAH } from '../support/prayerLocations.js';

const SETTINGS = { ...MAKKAH, method: 'Makkah', asrSchool: 'standard' };
const NOW_MS = Date.parse('2027-01-08T09:00+03:00');
const ON_TIME = { on: true, offsetMin: 0 };
const ALL_REMINDERS = Object.fromEntries(PRAYER_KEYS.map((key) => [key, ON_TIME]));

function createPlan({ reminders, lessons = [], nowMs = NOW_MS }) {
  const prayerSettings = reminders ? { ...SETTINGS, reminders } : null;
  return planReminders({ nowMs, prayerSettings, lessons, lessonLeadMinutes: [60, 10] });
}

function createLesson(lessonId, minutesFromNow) {
  return { lessonId, startAt: addMinutes(NOW_MS, minutesFromNow).toISOString() };
}

function listIds(plan) {
  return plan.map(({ id }) => id);
}

test('plans an offset of -10 ten minutes before Fajr on each of the next 7 days', () => {
  const plan = createPlan({ reminders: { fajr: { on: true, offsetMin: -10 } } });
  const expectedTimes = ['09', '10', '11', '12', '13', '14', '15'].map((day) =>
    addMinutes(calculatePrayerTimes({ ...SETTINGS, date: `2027-01-${day}` }).fajr, -10),
  );
  assert.deepEqual(
    plan.map(({ fireAt }) => fireAt),
    expectedTimes,
  );
});

test('plans nothing for a reminder that is off', () => {
  assert.deepEqual(createPlan({ reminders: { fajr: { on: false, offsetMin: -10 } } }), []);
});

test('omits a reminder whose moment has passed although its prayer has not', () => {
  const { fajr } = calculatePrayerTimes({ ...SETTINGS, date: '2027-01-08' });
  const nowMs = addMinutes(fajr, -10).getTime();
  const plan = createPlan({ nowMs, reminders: { fajr: { on: true, offsetMin: -10 } } });
  assert.equal(plan[0].id, 'prayer/2027-01-09/fajr');
});

test("includes tonight's Last Third, which belongs to yesterday's date", () => {
  const nowMs = Date.parse('2027-01-08T00:30+03:00');
  const plan = createPlan({ nowMs, reminders: { lastThird: ON_TIME } });
  assert.equal(plan[0].id, 'prayer/2027-01-07/lastThird');
});

test('plans 63 distinct reminders when all nine are on', () => {
  assert.equal(new Set(listIds(createPlan({ reminders: ALL_REMINDERS }))).size, 63);
});

test('drops the latest reminders when prayers and lessons exceed 64', () => {
  const lessons = [createLesson('first', 120), createLesson('second', 3000)];
  const prayerIds = listIds(createPlan({ reminders: ALL_REMINDERS }));
  const sharedIds = listIds(createPlan({ reminders: ALL_REMINDERS, lessons }));
  assert.equal(sharedIds.length, 64);
  assert.deepEqual(
    prayerIds.filter((id) => !sharedIds.includes(id)),
    prayerIds.slice(-3),
  );
});

test('plans only the future reminders of a lesson, with no prayer location', () => {
  const plan = createPlan({ lessons: [createLesson('soon', 30)] });
  assert.deepEqual(listIds(plan), ['lesson/soon/10']);
  assert.deepEqual(plan[0].fireAt, addMinutes(NOW_MS, 20));
});

test('plans a lesson once when it is listed twice', () => {
  const lesson = createLesson('repeated', 30);
  assert.equal(createPlan({ lessons: [lesson, lesson] }).length, 1);
});

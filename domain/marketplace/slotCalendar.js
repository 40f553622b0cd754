import { DAY_MS, DAYS_PER_WEEK, getEpochMs, HOUR_MS, MINUTE_MS } from '../time.js';
import { convertFromWallClockMs, convertToWallClockMs, getWallClockDateMs } from './schedule.js';
import { TIME_OF_DAY_HOURS } from './timesOfDay.js';
import { isMovedByClockChange, listWeeklyStarts, WEEK_MS } from './weeklyRepeats.js';

// `slots` are ISO 8601 instants in ascending order, as the API lists them.

const SPACED_SLOT_GAP_MS = 30 * MINUTE_MS;
const MAX_CLOCK_CHANGE_MS = HOUR_MS;

/** Returns `[{ dayStartMs, slots }]` for each date in `tz`, from today and in whole weeks. */
export function groupSlotsByDay(slots, now, tz) {
  const days = [];
  const slotTimesMs = slots.map(getEpochMs);
  const todayMs = getWallClockDateMs(now, tz);
  const getDayStartMs = (dayIndex) => convertFromWallClockMs(todayMs + dayIndex * DAY_MS, tz);
  let slotIndex = 0;
  while (slotIndex < slots.length || days.length % DAYS_PER_WEEK !== 0) {
    const dayEndMs = getDayStartMs(days.length + 1);
    const firstIndex = slotIndex;
    while (slotTimesMs[slotIndex] < dayEndMs) slotIndex += 1;
    days.push({
      dayStartMs: getDayStartMs(days.length),
      slots: slots.slice(firstIndex, slotIndex),
    });
  }
  return days;
}

/** Returns `[{ timeOfDay, slots }]` for one day's slots, without the empty groups. */
export function groupSlotsByTimeOfDay(slots, tz) {
  const hours = slots.map((slot) => (convertToWallClockMs(slot, tz) % DAY_MS) / HOUR_MS);
  return Object.entries(TIME_OF_DAY_HOURS)
    .map(([timeOfDay, { startHour, endHour }]) => ({
      timeOfDay,
      slots: slots.filter((slot, index) => hours[index] >= startHour && hours[index] < endHour),
    }))
    .filter((group) => group.slots.length > 0);
}

/** Keeps the slots that start at least 30 minutes after the previous kept slot. */
export function listSpacedSlots(slots) {
  const spacedSlots = slots.slice(0, 1);
  for (const slot of slots) {
    if (getEpochMs(slot) - getEpochMs(spacedSlots.at(-1)) >= SPACED_SLOT_GAP_MS)
      spacedSlots.push(slot);
  }
  return spacedSlots;
}

/** Prefers the earlier of two equally distant slots. Returns undefined without slots or `instant`. */
export function findNearestSlot(slots, instant) {
  const distancesMs = slots.map((slot) => Math.abs(getEpochMs(slot) - getEpochMs(instant)));
  return slots[distancesMs.indexOf(Math.min(...distancesMs))];
}

/** Returns the spaced slot of `day`, an item of `groupSlotsByDay`, nearest to the time of `slot`. */
export function findSlotAtSameTime(day, slot, tz) {
  const timeOfDayMs = convertToWallClockMs(slot, tz) % DAY_MS;
  const wallClockMs = getWallClockDateMs(day.dayStartMs, tz) + timeOfDayMs;
  return findNearestSlot(listSpacedSlots(day.slots), convertFromWallClockMs(wallClockMs, tz));
}

/** The first later slot with the weekday and local time of `previousStartAt`, or else the first slot. */
export function suggestRepeatSlot(slots, previousStartAt, tz) {
  const previousMs = getEpochMs(previousStartAt);
  function isRepeat(slot) {
    // Converting to local time is slow, so only slots near a whole number of weeks are converted.
    const elapsedMs = getEpochMs(slot) - previousMs;
    const weekCount = Math.round(elapsedMs / WEEK_MS);
    const isCandidate =
      weekCount > 0 && Math.abs(elapsedMs - weekCount * WEEK_MS) <= MAX_CLOCK_CHANGE_MS;
    return isCandidate && !isMovedByClockChange(previousStartAt, slot, tz);
  }
  return slots.find(isRepeat) ?? slots[0];
}

/** Returns `[{ startAt, isAvailable, isMoved }]` for each week of a booking. */
export function planWeeklyLessons({ slots, viewerTz, ...repeat }) {
  return listWeeklyStarts(repeat).map((start) => ({
    startAt: start.toISOString(),
    isAvailable: slots.includes(start.toISOString()),
    isMoved: isMovedByClockChange(repeat.startAt, start, viewerTz),
  }));
}

import { DateTime } from 'luxon';
import {
  DAY_MS,
  DAYS_PER_WEEK,
  getEpochMs,
  MINUTE_MS,
  MINUTES_PER_DAY,
  resolveZoneName,
} from '../time.js';

// An interval is `{ startMs, endMs }` in epoch milliseconds, and endMs is exclusive.
// A wall-clock value is a local date and time, encoded as the same date and time in UTC.

const MAX_CACHE_SIZE = 50_000;

// A zone lookup through Intl is most of the cost of listing slots, and schedules repeat its inputs.
function cacheConversion(convertTime) {
  const results = new Map();
  return (time, tz) => {
    const timeMs = getEpochMs(time);
    const key = `${timeMs} ${tz}`;
    if (results.size >= MAX_CACHE_SIZE) results.clear();
    if (!results.has(key)) results.set(key, convertTime(timeMs, resolveZoneName(tz)));
    return results.get(key);
  };
}

export const convertToWallClockMs = cacheConversion(
  (epochMs, zone) => epochMs + DateTime.fromMillis(epochMs, { zone }).offset * MINUTE_MS,
);

export const convertFromWallClockMs = cacheConversion((wallClockMs, zone) =>
  DateTime.fromMillis(wallClockMs, { zone: 'utc' })
    .setZone(zone, { keepLocalTime: true })
    .toMillis(),
);

/** Returns the wall-clock value of the midnight that starts the local date of `instant`. */
export function getWallClockDateMs(instant, tz) {
  return Math.floor(convertToWallClockMs(instant, tz) / DAY_MS) * DAY_MS;
}

export function getLessonInterval({ startAt, durationMin }) {
  const startMs = getEpochMs(startAt);
  return { startMs, endMs: startMs + durationMin * MINUTE_MS };
}

/** True when one of `lessons` overlaps `draft` and has its learner, who can also be a tutor. */
export function hasLearnerConflict(draft, lessons) {
  const { startMs, endMs } = getLessonInterval(draft);
  return lessons
    .filter(({ learnerId, tutorId }) => [learnerId, tutorId].includes(draft.learnerId))
    .map(getLessonInterval)
    .some((interval) => interval.startMs < endMs && startMs < interval.endMs);
}

/** A rule whose endMin is less than its startMin ends on the next day. */
function splitRuleAtMidnight({ weekday, startMin, endMin }) {
  if (startMin < endMin) return [{ weekday, startMin, endMin }];
  return [
    { weekday, startMin, endMin: MINUTES_PER_DAY },
    { weekday: (weekday + 1) % DAYS_PER_WEEK, startMin: 0, endMin },
  ];
}

function mergeIntervals(intervals) {
  const mergedIntervals = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      mergedIntervals.push({ ...interval });
    }
  }
  return mergedIntervals;
}

/** Returns the merged intervals that `rules` cover on each local date from `from` to `until`. */
export function expandWeeklyRules({ tz, rules, blockedDates = [] }, from, until) {
  const dayRules = rules.flatMap(splitRuleAtMidnight);
  const blockedDatesMs = blockedDates.map(getEpochMs);
  const firstDateMs = getWallClockDateMs(from, tz);
  const lastWallClockMs = convertToWallClockMs(until, tz);
  const intervals = [];
  for (let dateMs = firstDateMs; dateMs <= lastWallClockMs; dateMs += DAY_MS) {
    if (blockedDatesMs.includes(dateMs)) continue;
    const dateWeekday = new Date(dateMs).getUTCDay();
    for (const rule of dayRules.filter(({ weekday }) => weekday === dateWeekday)) {
      intervals.push({
        startMs: convertFromWallClockMs(dateMs + rule.startMin * MINUTE_MS, tz),
        endMs: convertFromWallClockMs(dateMs + rule.endMin * MINUTE_MS, tz),
      });
    }
  }
  return mergeIntervals(intervals.filter(({ startMs, endMs }) => startMs < endMs));
}

export function isWithinSchedule(schedule, lesson) {
  const { startMs, endMs } = getLessonInterval(lesson);
  return expandWeeklyRules(schedule, startMs, endMs).some(
    (interval) => interval.startMs <= startMs && endMs <= interval.endMs,
  );
}

function isOnBlockedDate({ tz, blockedDates = [] }, { startAt }) {
  return blockedDates.map(getEpochMs).includes(getWallClockDateMs(startAt, tz));
}

/** True when the change of schedule puts `lesson` outside the hours, or blocks its date. */
export function isAffectedByChange(lesson, oldSchedule, newSchedule) {
  return (
    (isWithinSchedule(oldSchedule, lesson) && !isWithinSchedule(newSchedule, lesson)) ||
    (!isOnBlockedDate(oldSchedule, lesson) && isOnBlockedDate(newSchedule, lesson))
  );
}

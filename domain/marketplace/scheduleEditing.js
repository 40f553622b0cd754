import { shiftDate } from '../prayer/calendar.js';
import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time.js';
import { expandWeeklyRules } from './schedule.js';

// A range is `{ startMin, endMin }`, and a rule is a range with a `weekday`.

const FIRST_SUGGESTED_START_MIN = 9 * MINUTES_PER_HOUR;
const SUGGESTED_DURATION_MIN = 3 * MINUTES_PER_HOUR;
const SUGGESTED_GAP_MIN = MINUTES_PER_HOUR;

export function isOvernightRange({ startMin, endMin }) {
  return endMin < startMin;
}

/** Minutes from the midnight before the start, so more than a day's for an overnight range. */
function getUnwrappedEndMin(range) {
  return range.endMin + (isOvernightRange(range) ? MINUTES_PER_DAY : 0);
}

/** An end at midnight is 1440, not 0, so that its range is not overnight. */
function wrapEndMin(minutes) {
  return minutes % MINUTES_PER_DAY || MINUTES_PER_DAY;
}

export function getRangeDuration(range) {
  return getUnwrappedEndMin(range) - range.startMin;
}

export function setRangeEnd(range, endMin) {
  return { ...range, endMin: wrapEndMin(endMin) };
}

/** A start at or after the end of a same-day range moves the whole range. */
export function setRangeStart(range, startMin) {
  if (isOvernightRange(range) || startMin < range.endMin) return { ...range, startMin };
  return setRangeEnd({ ...range, startMin }, startMin + getRangeDuration(range));
}

/** Earliest first. */
export function listDayRules(rules, weekday) {
  return rules
    .filter((rule) => rule.weekday === weekday)
    .sort((first, second) => first.startMin - second.startMin);
}

/** The initial value of a new rule: after the day's last one, or else in the morning. */
export function suggestRule(rules, weekday) {
  const lastRule = listDayRules(rules, weekday).at(-1);
  const nextStartMin = lastRule ? getUnwrappedEndMin(lastRule) + SUGGESTED_GAP_MIN : Infinity;
  const startMin = nextStartMin < MINUTES_PER_DAY ? nextStartMin : FIRST_SUGGESTED_START_MIN;
  const endMin = Math.min(startMin + SUGGESTED_DURATION_MIN, MINUTES_PER_DAY);
  return { weekday, startMin, endMin };
}

/** Returns null when the rules are apart, or cover more time than one rule can express. */
function mergeRules(earlierRule, laterRule) {
  if (laterRule.startMin > getUnwrappedEndMin(earlierRule)) return null;
  const endMin = Math.max(getUnwrappedEndMin(earlierRule), getUnwrappedEndMin(laterRule));
  const mergedRule = setRangeEnd(earlierRule, endMin);
  return getUnwrappedEndMin(mergedRule) === endMin ? mergedRule : null;
}

/** Adds `newRule`, merged with the rules of its weekday that it overlaps or touches. */
export function addRule(rules, newRule) {
  const dayRules = [];
  for (const rule of listDayRules([...rules, newRule], newRule.weekday)) {
    const mergedRule = dayRules.length > 0 && mergeRules(dayRules.at(-1), rule);
    if (mergedRule) dayRules.pop();
    dayRules.push(mergedRule || rule);
  }
  return [...rules.filter(({ weekday }) => weekday !== newRule.weekday), ...dayRules];
}

/** Replaces the rules of each of `targetWeekdays`. */
export function copyDayRules(rules, sourceWeekday, targetWeekdays) {
  const sourceRules = listDayRules(rules, sourceWeekday);
  return [
    ...rules.filter(({ weekday }) => !targetWeekdays.includes(weekday)),
    ...targetWeekdays.flatMap((weekday) => sourceRules.map((rule) => ({ ...rule, weekday }))),
  ];
}

/** Time that several rules cover counts once. */
export function countWeeklyMinutes(rules) {
  const intervals = expandWeeklyRules({ tz: 'UTC', rules }, 0, (DAYS_PER_WEEK - 1) * DAY_MS);
  return intervals.reduce((sum, { startMs, endMs }) => sum + (endMs - startMs) / MINUTE_MS, 0);
}

/** Splits YYYY-MM-DD dates into ascending lists of consecutive days. */
export function groupConsecutiveDates(dates) {
  const groups = [];
  for (const date of [...dates].sort()) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1) === shiftDate(date, { days: -1 })) lastGroup.push(date);
    else groups.push([date]);
  }
  return groups;
}

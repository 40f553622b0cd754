import { APP_LANGUAGES } from '@rehal/domain/languages';
import { convertToMajorUnits, getMinorUnitDigits, markSymbolDirection } from '@rehal/domain/money';
import { getEpochMs, MINUTES_PER_HOUR, resolveZoneName, SECOND_MS } from '@rehal/domain/time';
import { DateTime, Duration } from 'luxon';

const DATE_STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
};
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// Constructing an Intl formatter takes milliseconds under Hermes.
const formatterCache = new Map();

function getCachedFormatter(Formatter, locale, options) {
  const cacheKey = JSON.stringify([locale, options]);
  if (!formatterCache.has(cacheKey)) formatterCache.set(cacheKey, new Formatter(locale, options));
  return formatterCache.get(cacheKey);
}

function getDayStart(instant, tz) {
  return DateTime.fromMillis(getEpochMs(instant), { zone: resolveZoneName(tz) }).startOf('day');
}

/** "4:05" or "1:04:05". Rounds up, so a countdown shows 0:00 only when it has ended. */
export function formatTimer(durationMs) {
  const seconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  const duration = Duration.fromObject({ seconds }, { locale: 'en' });
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

/** An `instant` is a Date, an ISO string or epoch milliseconds. `tz` defaults to `viewerTz`. */
export function createFormatters({ t, language, viewerTz, uses24HourClock }) {
  const { locale, direction } = APP_LANGUAGES[language];
  const timeStyle = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  function formatInstant(instant, style, tz = viewerTz) {
    const options = { ...style, timeZone: resolveZoneName(tz) };
    return getCachedFormatter(Intl.DateTimeFormat, locale, options).format(getEpochMs(instant));
  }

  /** "Today", "Tomorrow", "Yesterday" or "Mon 11 Jan". */
  function formatRelativeDay(instant, now, tz = viewerTz) {
    const { days } = getDayStart(instant, tz).diff(getDayStart(now, tz), 'days');
    const key = RELATIVE_DAY_KEYS[Math.round(days)];
    return key ? t(`common:${key}`) : formatInstant(instant, DATE_STYLES.short, tz);
  }

  /** "45 min", "2 h" or "1 h 12 min". */
  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const minutesText = t('common:duration.minutes', { minutes });
    if (hours === 0) return minutesText;
    const hoursText = t('common:duration.hours', { count: hours });
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  /** Omits the fraction of a whole amount, unless `showsFraction` is true. */
  function formatMoney(amountMinor, currency, { showsFraction = false } = {}) {
    const amount = convertToMajorUnits(amountMinor, currency);
    const digitCount =
      showsFraction || !Number.isInteger(amount) ? getMinorUnitDigits(currency) : 0;
    // Without a region, English gives "$8" where en-GB gives "US$8".
    const formatter = getCachedFormatter(Intl.NumberFormat, `${language}-u-nu-latn`, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    return markSymbolDirection(formatter.format(amount), direction);
  }

  return {
    viewerTz,
    formatRelativeDay,
    formatDuration,
    formatMoney,
    formatTime: (instant, tz) => formatInstant(instant, timeStyle, tz),
    /** `styleName` is a key of DATE_STYLES. Format a YYYY-MM-DD date with `tz` set to "UTC". */
    formatDate: (instant, styleName, tz) => formatInstant(instant, DATE_STYLES[styleName], tz),
    formatNumber: (value, options) =>
      getCachedFormatter(Intl.NumberFormat, locale, options).format(value),
  };
}

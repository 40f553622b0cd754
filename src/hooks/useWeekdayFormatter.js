import { DAY_MS } from '@rehal/domain/time';
import { useFormatters } from './useFormatters';

const REFERENCE_SUNDAY_MS = Date.UTC(2023, 0, 1);

/** Returns `formatWeekday(weekday)`, where 0 is Sunday. `styleName` is a style of `formatDate`. */
export function useWeekdayFormatter(styleName = 'weekday') {
  const { formatDate } = useFormatters();
  return (weekday) => formatDate(REFERENCE_SUNDAY_MS + weekday * DAY_MS, styleName, 'UTC');
}

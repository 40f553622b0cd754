import { MINUTE_MS } from '@rehal/domain/time';
import { useFormatters } from '../useFormatters';
import { useWeekdayFormatter } from '../useWeekdayFormatter';

// Monday first, as in the month calendar.
export const DISPLAYED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function useScheduleLabels() {
  const { formatTime } = useFormatters();
  const formatWeekday = useWeekdayFormatter();
  const formatMinuteOfDay = (minutes) => formatTime(minutes * MINUTE_MS, 'UTC');
  return {
    formatWeekday,
    formatMinuteOfDay,
    formatTimeRange: ({ startMin, endMin }) =>
      `${formatMinuteOfDay(startMin)} – ${formatMinuteOfDay(endMin)}`,
  };
}

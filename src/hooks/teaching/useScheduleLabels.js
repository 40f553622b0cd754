import { MINUTE_MS } from '@rehal/domain/time';
import { useFormatters } from '../useFormatters';
import { useWeekdayFormatter } from '../useWeekdayFormatter';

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

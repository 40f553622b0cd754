import { SLOT_STEP_MS } from '@rehal/domain/marketplace/slots';
import { MINUTE_MS } from '@rehal/domain/time';
import { literal } from 'sequelize';

// Standard SQL over slot_runs. Only numbers that the server has computed are interpolated.

/** `startMs`, one of a run's starts, or its first start at or after `minMs` when that is later. */
function selectStartNotBefore(startMs, minMs) {
  return `CASE WHEN ${startMs} >= ${minMs} THEN ${startMs}
    ELSE ${minMs} + (last_start_ms - ${minMs}) % ${SLOT_STEP_MS} END`;
}

/** Rejects, by binary search, a run that lies in a gap before one of the sorted `intervals`. */
function matchOverlappingRun(intervals) {
  if (intervals.length === 1) return `last_start_ms >= ${intervals[0].startMs}`;
  const middleIndex = Math.floor(intervals.length / 2);
  return `CASE WHEN first_start_ms < ${intervals[middleIndex - 1].endMs}
    THEN ${matchOverlappingRun(intervals.slice(0, middleIndex))}
    ELSE ${matchOverlappingRun(intervals.slice(middleIndex))} END`;
}

/** `condition` matches a run with a bookable start in `intervals`, and `slotMs` is the first one. */
function buildRunSql(intervals, now) {
  const noticeEndMs = `(${now.getTime()} + slot_runs.min_notice_minutes * ${MINUTE_MS})`;
  const bookableStartMs = selectStartNotBefore('first_start_ms', noticeEndMs);
  // The first comparison is implied by the second, and is there because it is much cheaper.
  const cases = intervals.map(
    ({ startMs, endMs }) =>
      `WHEN first_start_ms < ${endMs} AND ${bookableStartMs} < ${endMs} THEN ${startMs}`,
  );
  // The start of the first interval that has not ended when the run becomes bookable.
  const intervalStartMs = `CASE ${cases.join(' ')} END`;
  return {
    slotMs: selectStartNotBefore(bookableStartMs, intervalStartMs),
    condition: `last_start_ms >= ${intervals[0].startMs} AND ${matchOverlappingRun(intervals)}
      AND last_start_ms >= ${noticeEndMs} AND last_start_ms >= ${intervalStartMs}`,
  };
}

/**
 * A subquery for a TutorProfile query: the tutor's first open start inside one of the ascending
 * `intervals`, in epoch milliseconds, or null.
 */
export function selectNextSlotMs({ intervals, now }) {
  const { slotMs, condition } = buildRunSql(intervals, now);
  return literal(`(
    SELECT ${slotMs} FROM slot_runs WHERE tutor_id = "TutorProfile".user_id AND ${condition}
    ORDER BY last_start_ms LIMIT 1
  )`);
}

/** The operand of an IN: the tutors for whom `selectNextSlotMs` is less than `endMs`. */
export function selectTutorIdsFreeBefore({ intervals, now }, endMs) {
  const earlierIntervals = intervals.filter(({ startMs }) => startMs < endMs);
  if (earlierIntervals.length === 0) return [];
  const { slotMs, condition } = buildRunSql(earlierIntervals, now);
  return literal(`(
    SELECT tutor_id FROM slot_runs
    WHERE first_start_ms < ${endMs} AND ${condition} AND ${slotMs} < ${endMs}
  )`);
}

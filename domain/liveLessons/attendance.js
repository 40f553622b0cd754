import { getLessonDeadlines } from '../marketplace/lessons.js';
import { determineOutcome } from '../marketplace/outcomes.js';
import { addMinutes, getEpochMs } from '../time.js';

/**
 * Returns `attendance` plus the interval from `fromMs` to `toMs`. `tutor` and `student` are the
 * participants' statuses during the interval, and undefined for one who was not in the room.
 */
export function addAttendance(lesson, attendance, { fromMs, toMs, tutor, student }) {
  const endMs = Math.min(toMs, getLessonDeadlines(lesson).joinClosesAt);
  const elapsedMs = Math.max(0, endMs - fromMs);
  // Otherwise a tutor who joins early could make a student absent five minutes after the start.
  const elapsedSinceStartMs = Math.max(0, endMs - Math.max(fromMs, getEpochMs(lesson.startAt)));
  const isMediaConnected = tutor?.isMediaConnected && student?.isMediaConnected;
  return {
    ...attendance,
    tutorPresentMs: attendance.tutorPresentMs + (tutor ? elapsedSinceStartMs : 0),
    studentPresentMs: attendance.studentPresentMs + (student ? elapsedMs : 0),
    mediaConnectedMs: attendance.mediaConnectedMs + (isMediaConnected ? elapsedMs : 0),
  };
}

/**
 * `lesson` includes its attendance. `outcome` is the result of ending at `now`, and `canEnd` tells
 * whether the tutor may do so without the student's agreement.
 */
export function getEndOptions(lesson, now) {
  const outcome = determineOutcome(lesson);
  const halfwayAt = addMinutes(lesson.startAt, lesson.durationMin / 2);
  return { outcome, halfwayAt, canEnd: outcome === 'attended' || getEpochMs(now) >= halfwayAt };
}

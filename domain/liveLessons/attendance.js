import { getLessonDeadlines } from '../marketplace/lessons.js';
import { determineOutcome } from '../marketplace/outcomes.js';
import { addMinutes, getEpochMs } from '../time.js';

/**
 * Returns `attendance` plus the interval from `fromMs` to `toMs`. `tutor` and `student` are the
 * participants' statuses during the interval, and undefined for one who was not in the room.
 *
 * Presence counts only in the booked time, so that waiting alone before or after it moves no money.
 * Media counts while both are in the room and either reports it, so that neither can deny a lesson;
 * a phone that has no media leaves the room, so neither can invent one.
 */
export function addAttendance(lesson, attendance, { fromMs, toMs, tutor, student }) {
  const bookedFromMs = Math.max(fromMs, getEpochMs(lesson.startAt));
  const bookedToMs = Math.min(toMs, addMinutes(lesson.startAt, lesson.durationMin));
  const bookedMs = Math.max(0, bookedToMs - bookedFromMs);
  const elapsedMs = Math.max(0, Math.min(toMs, getLessonDeadlines(lesson).joinClosesAt) - fromMs);
  const isMediaConnected = tutor && student && (tutor.isMediaConnected || student.isMediaConnected);
  const tutorPresentAt = tutor && bookedMs > 0 ? new Date(bookedFromMs) : null;
  return {
    tutorFirstJoinedAt: attendance.tutorFirstJoinedAt ?? tutorPresentAt,
    tutorPresentMs: attendance.tutorPresentMs + (tutor ? bookedMs : 0),
    studentPresentMs: attendance.studentPresentMs + (student ? bookedMs : 0),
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

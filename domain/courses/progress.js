// A unit's progress is `{ pageIndex, bestScore }`: the page to resume at, and the most exercises
// answered correctly in one attempt, which is null until an attempt is finished.
import { COURSE_UNIT_IDS } from './catalog.js';

export const EXERCISE_COUNT = 5;
export const PASS_SCORE = 4;
export const MAX_PAGE_INDEX = 19;
export const INITIAL_UNIT_PROGRESS = { pageIndex: 0, bestScore: null };

/** `unitProgress` is undefined for a unit that was never opened. */
export function isUnitCompleted(unitProgress) {
  return (unitProgress?.bestScore ?? 0) >= PASS_SCORE;
}

/** A weaker attempt never lowers the result. The unit next opens at its first page. */
export function applyScore({ bestScore }, score) {
  return { pageIndex: 0, bestScore: Math.max(bestScore ?? 0, score) };
}

/** `nextUnitId` is the first unit still to complete, or undefined when there is none. */
export function summarizeCourse(courseId, progressByUnitId) {
  const unitIds = COURSE_UNIT_IDS[courseId];
  const remainingIds = unitIds.filter((unitId) => !isUnitCompleted(progressByUnitId[unitId]));
  return {
    unitCount: unitIds.length,
    completedCount: unitIds.length - remainingIds.length,
    isStarted: unitIds.some((unitId) => unitId in progressByUnitId),
    nextUnitId: remainingIds[0],
  };
}

/** Tajweed, unless the learner is partway through learning to read. */
export function getCurrentCourseId(progressByUnitId) {
  const { isStarted, nextUnitId } = summarizeCourse('reading', progressByUnitId);
  return isStarted && nextUnitId ? 'reading' : 'tajweed';
}

// A verse state is `{ status }`. A known verse also has `learnedDay`, `reviewedDay`, `dueDay` and
// the FSRS memory state: `stability`, in days, and `difficulty`.
import { fsrs, Rating } from 'ts-fsrs';

const RATINGS = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good, easy: Rating.Easy };
const MAX_INTERVAL_DAYS = 60;
// The smallest positive value with the one decimal that is stored.
const MIN_MEMORY_VALUE = 0.1;
// The `learnedDay` of a verse that was known before the plan.
const UNKNOWN_DAY = 0;
const PRIOR_DIFFICULTY = 5;

export const VERSE_STATUSES = ['new', 'learning', 'memorized', 'revision'];
export const GRADES = Object.keys(RATINGS);
/** Verses known before the plan are assumed to be on a rotation of this length. */
export const PRIOR_ROTATION_DAYS = 30;

// Without fuzz, verses that are graded together fall due together.
const scheduler = fsrs({
  maximum_interval: MAX_INTERVAL_DAYS,
  enable_fuzz: false,
  enable_short_term: false,
});

export function isKnown({ status }) {
  return status === 'memorized' || status === 'revision';
}

function roundMemoryValue(value) {
  return Math.max(MIN_MEMORY_VALUE, Number(value.toFixed(1)));
}

/** The state of a verse that was known before the plan. */
export function createPriorState(dueDay) {
  return {
    status: 'memorized',
    learnedDay: UNKNOWN_DAY,
    reviewedDay: dueDay - PRIOR_ROTATION_DAYS,
    dueDay,
    stability: PRIOR_ROTATION_DAYS,
    difficulty: PRIOR_DIFFICULTY,
  };
}

/** Returns the state after a recitation. A verse graded "again" stays in today's work. */
export function applyGrade(state, grade, today) {
  const wasKnown = isKnown(state);
  const isFailed = grade === 'again';
  if (isFailed && !wasKnown) return { status: 'learning' };

  const elapsedDays = wasKnown ? Math.max(0, today - state.reviewedDay) : 0;
  const memory = scheduler.next_state(wasKnown ? state : null, elapsedDays, RATINGS[grade]);
  return {
    status: isFailed ? 'revision' : 'memorized',
    learnedDay: wasKnown ? state.learnedDay : today,
    reviewedDay: today,
    dueDay: isFailed ? today : today + scheduler.next_interval(memory.stability, elapsedDays),
    stability: roundMemoryValue(memory.stability),
    difficulty: roundMemoryValue(memory.difficulty),
  };
}

/** A verse that needed a hint is graded "hard" at best. */
export function limitGrade(grade, hasUsedHint) {
  return hasUsedHint && grade !== 'again' ? 'hard' : grade;
}

/** Returns the state after the learner sets `status` by hand. */
export function applyStatus(state, status, today) {
  if (status === state.status) return state;
  if (status === 'memorized') return applyGrade(state, 'good', today);
  if (status !== 'revision') return { status };
  return { ...(isKnown(state) ? state : createPriorState(today)), status, dueDay: today };
}

/** A known verse needs revision once it is overdue, or corrected since it was last marked. */
export function resolveStatus(state, { isCorrected, today }) {
  return isKnown(state) && (isCorrected || state.dueDay < today) ? 'revision' : state.status;
}

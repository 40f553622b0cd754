export const LIVE_LESSON_JOBS = [];

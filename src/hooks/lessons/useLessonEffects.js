export function useLessonEffects() {}

export const GENDERS = ['female', 'male'];
export const SPECIALITIES = ['tajweed', 'hifz', 'beginner', 'children'];
export const TUTOR_SORTS = ['soonest', 'rating', 'price'];
export const LESSON_DURATIONS = [30, 45, 60];
export const TRIAL_DURATION_MIN = 30;

export function getLessonPrice(tutor, { durationMin, isTrial }) {
  return isTrial ? 0 : tutor[`rate${durationMin}Minor`];
}

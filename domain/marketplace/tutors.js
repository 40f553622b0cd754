export const GENDERS = ['female', 'male'];
export const SPECIALITIES = ['tajweed', 'hifz', 'beginner', 'children'];
export const TUTOR_SORTS = ['soonest', 'rating', 'price'];
// A search stops counting here, and shows "500+ tutors".
export const MAX_COUNTED_TUTORS = 500;
export const LESSON_DURATIONS = [30, 45, 60];
export const TRIAL_DURATION_MIN = 30;

/** The specialities that a lesson can be about. "children" describes the learners instead. */
export function listSubjects(tutor) {
  return tutor.specialities.filter((speciality) => speciality !== 'children');
}

export function getLessonPrice(tutor, { durationMin, isTrial }) {
  return isTrial ? 0 : tutor[`rate${durationMin}Minor`];
}

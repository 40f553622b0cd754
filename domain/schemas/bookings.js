import { UPCOMING_STATES } from '../marketplace/lessons.js';
import { LESSON_DURATIONS, SPECIALITIES } from '../marketplace/tutors.js';
import { MAX_WEEK_COUNT } from '../marketplace/weeklyRepeats.js';
import {
  createIdField,
  createInstantField,
  createIntegerField,
  createMultilineField,
  createSingleLineField,
} from './fields.js';
import { pageQuerySchema } from './paging.js';
import { MAX_RATE_MINOR } from './tutors.js';
import { boolean, number, object, string } from './yup.js';

const MAX_LEARNER_LABEL_LENGTH = 60;
export const MAX_GOAL_NOTE_LENGTH = 500;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_RATING = 5;
const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

const durationField = number().oneOf(LESSON_DURATIONS);
const learnerLabelField = createSingleLineField(MAX_LEARNER_LABEL_LENGTH);

export const idempotencyHeaderSchema = object({
  'idempotency-key': string().min(1).max(MAX_IDEMPOTENCY_KEY_LENGTH),
});

export const learnerSchema = object({ label: learnerLabelField.required(), isChild: boolean() });

export const slotQuerySchema = object({
  durationMin: durationField.default(LESSON_DURATIONS[0]),
  learnerId: createIdField(),
  includeLaterWeeks: boolean(),
});

export const bookingSchema = object({
  tutorId: createIdField().required(),
  startAt: createInstantField().required(),
  durationMin: durationField.required(),
  learnerId: createIdField().nullable(),
  learnerLabel: learnerLabelField.nullable(),
  isChild: boolean(),
  goalNote: createMultilineField(MAX_GOAL_NOTE_LENGTH).nullable(),
  speciality: string().oneOf(SPECIALITIES).nullable(),
  weekCount: createIntegerField(1, MAX_WEEK_COUNT).default(1),
  isTrial: boolean().default(false),
});

// The form always names its learner, where the API defaults to the account holder.
export const bookingFormSchema = bookingSchema.shape({
  learnerLabel: learnerLabelField.when('learnerId', ([learnerId], field) =>
    learnerId ? field : field.required(),
  ),
  // `isChild` describes a new learner only. With `learnerId`, it would treat an adult as a child.
  isChild: boolean().when('learnerId', ([learnerId], field) => (learnerId ? field.strip() : field)),
});

export const lessonQuerySchema = pageQuerySchema.shape({
  role: string().oneOf(['student', 'tutor']),
  period: string().oneOf(['upcoming', 'past']),
  learnerId: createIdField(),
});

// The terms that the user agreed to.
export const cancellationSchema = object({
  expectedState: string().oneOf(UPCOMING_STATES),
  expectedRefundMinor: createIntegerField(0, MAX_RATE_MINOR),
});

export const rescheduleSchema = bookingSchema.pick(['startAt']);

export const ratingSchema = object({
  rating: createIntegerField(1, MAX_RATING).required(),
  comment: createMultilineField(MAX_REVIEW_LENGTH).nullable(),
});

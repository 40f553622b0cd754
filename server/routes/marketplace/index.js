import { createBookingRouter } from './bookings.js';
import { createLearnerRouter } from './learners.js';
import { createLessonRouter } from './lessons.js';
import { createTutorProfileRouter } from './tutorProfile.js';
import { createTutorRouter } from './tutors.js';

export const MARKETPLACE_ROUTER_FACTORIES = [
  createTutorRouter,
  createTutorProfileRouter,
  createLearnerRouter,
  createBookingRouter,
  createLessonRouter,
];

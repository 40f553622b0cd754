import { createAdminReportRouter } from './adminReports.js';
import { createAdminTutorRouter } from './adminTutors.js';
import { createBookingRouter } from './bookings.js';
import { createDeviceTokenRouter } from './deviceToken.js';
import { createLearnerRouter } from './learners.js';
import { createLessonFileRouter } from './lessonFiles.js';
import { createLessonRouter } from './lessons.js';
import { createTeachingRouter } from './teaching.js';
import { createThreadRouter } from './threads.js';
import { createTrustRouter } from './trust.js';
import { createTutorProfileRouter } from './tutorProfile.js';
import { createTutorRouter } from './tutors.js';

export const MARKETPLACE_ROUTER_FACTORIES = [
  createTutorRouter,
  createTutorProfileRouter,
  createLearnerRouter,
  createBookingRouter,
  createLessonRouter,
  createLessonFileRouter,
  createTeachingRouter,
  createThreadRouter,
  createDeviceTokenRouter,
  createTrustRouter,
  createAdminTutorRouter,
  createAdminReportRouter,
];

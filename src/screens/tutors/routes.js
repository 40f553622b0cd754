import { BookingScreen } from './BookingScreen';
import { TutorBrowseScreen } from './TutorBrowseScreen';
import { TutorDetailScreen } from './TutorDetailScreen';
import { TutorReviewsScreen } from './TutorReviewsScreen';

export const TUTOR_ROUTES = [
  { name: 'TutorBrowse', getComponent: () => TutorBrowseScreen, link: 'tutors' },
  { name: 'TutorDetail', getComponent: () => TutorDetailScreen, link: 'tutors/:tutorId' },
  { name: 'TutorReviews', getComponent: () => TutorReviewsScreen, link: 'tutors/:tutorId/reviews' },
  { name: 'Booking', getComponent: () => BookingScreen, requiresAccount: true },
];

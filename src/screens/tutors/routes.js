import { BookingScreen } from './BookingScreen';
import { TutorBrowseScreen } from './TutorBrowseScreen';
import { TutorDetailScreen } from './TutorDetailScreen';
import { TutorReviewsScreen } from './TutorReviewsScreen';

export const TUTOR_ROUTES = [
  { name: 'TutorBrowse', component: TutorBrowseScreen, link: 'tutors' },
  { name: 'TutorDetail', component: TutorDetailScreen, link: 'tutors/:tutorId' },
  { name: 'TutorReviews', component: TutorReviewsScreen, link: 'tutors/:tutorId/reviews' },
  { name: 'Booking', component: BookingScreen, requiresAccount: true },
];

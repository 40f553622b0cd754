import { CheckoutScreen } from './CheckoutScreen';
import { LessonDetailScreen } from './LessonDetailScreen';
import { MyLessonsScreen } from './MyLessonsScreen';
import { RescheduleScreen } from './RescheduleScreen';

export const LESSON_ROUTES = [
  { name: 'MyLessons', component: MyLessonsScreen, requiresAccount: true, link: 'lessons' },
  {
    name: 'LessonDetail',
    component: LessonDetailScreen,
    requiresAccount: true,
    link: 'lessons/:lessonId',
  },
  { name: 'Reschedule', component: RescheduleScreen, requiresAccount: true },
  { name: 'Checkout', component: CheckoutScreen, requiresAccount: true },
];

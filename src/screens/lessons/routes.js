import { CheckoutScreen } from './CheckoutScreen';
import { LessonDetailScreen } from './LessonDetailScreen';
import { MyLessonsScreen } from './MyLessonsScreen';
import { RescheduleScreen } from './RescheduleScreen';

export const LESSON_ROUTES = [
  {
    name: 'MyLessons',
    getComponent: () => MyLessonsScreen,
    requiresAccount: true,
    link: 'lessons',
  },
  {
    name: 'LessonDetail',
    getComponent: () => LessonDetailScreen,
    requiresAccount: true,
    link: 'lessons/:lessonId',
  },
  { name: 'Reschedule', getComponent: () => RescheduleScreen, requiresAccount: true },
  { name: 'Checkout', getComponent: () => CheckoutScreen, requiresAccount: true },
];

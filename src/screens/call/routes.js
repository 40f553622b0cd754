import { CallScreen } from './CallScreen';

export const CALL_ROUTES = [
  { name: 'Call', component: CallScreen, requiresAccount: true, link: 'lessons/:lessonId/call' },
];

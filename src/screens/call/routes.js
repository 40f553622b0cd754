import { CallScreen } from './CallScreen';

export const CALL_ROUTES = [
  {
    name: 'Call',
    getComponent: () => CallScreen,
    requiresAccount: true,
    link: 'lessons/:lessonId/call',
  },
];

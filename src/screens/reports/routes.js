import { LessonReportEditorScreen } from './LessonReportEditorScreen';
import { LessonReportScreen } from './LessonReportScreen';
import { ProgressScreen } from './ProgressScreen';

export const REPORT_ROUTES = [
  {
    name: 'LessonReport',
    getComponent: () => LessonReportScreen,
    link: 'lessons/:lessonId/report',
  },
  { name: 'LessonReportEditor', getComponent: () => LessonReportEditorScreen },
  { name: 'Progress', getComponent: () => ProgressScreen, link: 'progress/:learnerId' },
].map((route) => ({ ...route, requiresAccount: true }));

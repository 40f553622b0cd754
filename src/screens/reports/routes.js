import { LessonReportEditorScreen } from './LessonReportEditorScreen';
import { LessonReportScreen } from './LessonReportScreen';
import { ProgressScreen } from './ProgressScreen';

export const REPORT_ROUTES = [
  { name: 'LessonReport', component: LessonReportScreen, link: 'lessons/:lessonId/report' },
  { name: 'LessonReportEditor', component: LessonReportEditorScreen },
  { name: 'Progress', component: ProgressScreen, link: 'progress/:learnerId' },
].map((route) => ({ ...route, requiresAccount: true }));

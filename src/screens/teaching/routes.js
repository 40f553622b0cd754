import { AvailabilityScreen } from './AvailabilityScreen';
import { BecomeTutorScreen } from './BecomeTutorScreen';
import { StudentScreen } from './StudentScreen';
import { TutorProfileEditorScreen } from './TutorProfileEditorScreen';
import { UnfinishedReportsScreen } from './UnfinishedReportsScreen';

export const TEACHING_ROUTES = [
  { name: 'BecomeTutor', component: BecomeTutorScreen, link: 'teaching/start' },
  { name: 'TutorProfileEditor', component: TutorProfileEditorScreen },
  { name: 'Availability', component: AvailabilityScreen, link: 'teaching/availability' },
  { name: 'Student', component: StudentScreen },
  { name: 'UnfinishedReports', component: UnfinishedReportsScreen, link: 'teaching/reports' },
].map((route) => ({ ...route, requiresAccount: true }));

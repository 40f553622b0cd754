import { AvailabilityScreen } from './AvailabilityScreen';
import { BecomeTutorScreen } from './BecomeTutorScreen';
import { StudentScreen } from './StudentScreen';
import { TutorProfileEditorScreen } from './TutorProfileEditorScreen';
import { UnfinishedReportsScreen } from './UnfinishedReportsScreen';

export const TEACHING_ROUTES = [
  { name: 'BecomeTutor', getComponent: () => BecomeTutorScreen, link: 'teaching/start' },
  { name: 'TutorProfileEditor', getComponent: () => TutorProfileEditorScreen },
  { name: 'Availability', getComponent: () => AvailabilityScreen, link: 'teaching/availability' },
  { name: 'Student', getComponent: () => StudentScreen },
  {
    name: 'UnfinishedReports',
    getComponent: () => UnfinishedReportsScreen,
    link: 'teaching/reports',
  },
].map((route) => ({ ...route, requiresAccount: true }));

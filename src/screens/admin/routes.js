import { AdminReportScreen } from './AdminReportScreen';
import { AdminReportsScreen } from './AdminReportsScreen';
import { AdminScreen } from './AdminScreen';
import { AdminTutorScreen } from './AdminTutorScreen';
import { AdminTutorsScreen } from './AdminTutorsScreen';

export const ADMIN_ROUTES = [
  { name: 'Admin', getComponent: () => AdminScreen, link: 'admin' },
  { name: 'AdminTutors', getComponent: () => AdminTutorsScreen },
  { name: 'AdminTutor', getComponent: () => AdminTutorScreen, link: 'admin/tutors/:tutorId' },
  { name: 'AdminReports', getComponent: () => AdminReportsScreen },
  { name: 'AdminReport', getComponent: () => AdminReportScreen, link: 'admin/reports/:reportId' },
].map((route) => ({ ...route, requiresAccount: true }));

import { AdminReportScreen } from './AdminReportScreen';
import { AdminReportsScreen } from './AdminReportsScreen';
import { AdminScreen } from './AdminScreen';
import { AdminTutorScreen } from './AdminTutorScreen';
import { AdminTutorsScreen } from './AdminTutorsScreen';

export const ADMIN_ROUTES = [
  { name: 'Admin', component: AdminScreen, link: 'admin' },
  { name: 'AdminTutors', component: AdminTutorsScreen },
  { name: 'AdminTutor', component: AdminTutorScreen, link: 'admin/tutors/:tutorId' },
  { name: 'AdminReports', component: AdminReportsScreen },
  { name: 'AdminReport', component: AdminReportScreen, link: 'admin/reports/:reportId' },
].map((route) => ({ ...route, requiresAccount: true }));

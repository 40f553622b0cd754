import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ReportProblemScreen } from './ReportProblemScreen';
import { ThreadScreen } from './ThreadScreen';
import { ThreadsScreen } from './ThreadsScreen';

export const MESSAGE_ROUTES = [
  { name: 'Threads', component: ThreadsScreen, requiresAccount: true, link: 'messages' },
  { name: 'Thread', component: ThreadScreen, requiresAccount: true },
  { name: 'ReportProblem', component: ReportProblemScreen, requiresAccount: true },
  { name: 'BlockedPeople', component: BlockedPeopleScreen, requiresAccount: true, link: 'blocked' },
];

import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ReportProblemScreen } from './ReportProblemScreen';
import { ThreadScreen } from './ThreadScreen';
import { ThreadsScreen } from './ThreadsScreen';

export const MESSAGE_ROUTES = [
  { name: 'Threads', getComponent: () => ThreadsScreen, requiresAccount: true, link: 'messages' },
  { name: 'Thread', getComponent: () => ThreadScreen, requiresAccount: true },
  { name: 'ReportProblem', getComponent: () => ReportProblemScreen, requiresAccount: true },
  {
    name: 'BlockedPeople',
    getComponent: () => BlockedPeopleScreen,
    requiresAccount: true,
    link: 'blocked',
  },
];

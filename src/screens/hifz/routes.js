import { HifzMilestonesScreen } from './HifzMilestonesScreen';
import { HifzOverviewScreen } from './HifzOverviewScreen';
import { HifzPlanScreen } from './HifzPlanScreen';
import { HifzPracticeScreen } from './HifzPracticeScreen';
import { HifzScreen } from './HifzScreen';
import { HifzSurahScreen } from './HifzSurahScreen';

// `requiresAccount` would lock these after a session expires, so HifzScreen asks for the account.
export const HIFZ_ROUTES = [
  { name: 'Hifz', getComponent: () => HifzScreen, link: 'hifz' },
  { name: 'HifzPlan', getComponent: () => HifzPlanScreen },
  { name: 'HifzPractice', getComponent: () => HifzPracticeScreen },
  { name: 'HifzSurah', getComponent: () => HifzSurahScreen },
  { name: 'HifzOverview', getComponent: () => HifzOverviewScreen },
  { name: 'HifzMilestones', getComponent: () => HifzMilestonesScreen },
];

import { HifzMilestonesScreen } from './HifzMilestonesScreen';
import { HifzOverviewScreen } from './HifzOverviewScreen';
import { HifzPlanScreen } from './HifzPlanScreen';
import { HifzPracticeScreen } from './HifzPracticeScreen';
import { HifzScreen } from './HifzScreen';
import { HifzSurahScreen } from './HifzSurahScreen';

// `requiresAccount` would lock these after a session expires, so HifzScreen asks for the account.
export const HIFZ_ROUTES = [
  { name: 'Hifz', component: HifzScreen, link: 'hifz' },
  { name: 'HifzPlan', component: HifzPlanScreen },
  { name: 'HifzPractice', component: HifzPracticeScreen },
  { name: 'HifzSurah', component: HifzSurahScreen },
  { name: 'HifzOverview', component: HifzOverviewScreen },
  { name: 'HifzMilestones', component: HifzMilestonesScreen },
];

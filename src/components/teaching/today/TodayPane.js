import { LESSON_POLL_INTERVAL_MS } from '../../../api/lessons';
import { useDashboardQuery } from '../../../api/teaching';
import { AdminCard } from '../../admin/AdminCard';
import { QueryPane } from '../QueryPane';
import { EarningsSummary } from './EarningsSummary';
import { LaterToday } from './LaterToday';
import { ListingNotice } from './ListingNotice';
import { ProfileChecklist } from './ProfileChecklist';
import { TeachingHero } from './TeachingHero';
import { TeachingLinks } from './TeachingLinks';
import { WaitingForYou } from './WaitingForYou';

export function TodayPane() {
  const query = useDashboardQuery({ refetchInterval: LESSON_POLL_INTERVAL_MS });
  return (
    <QueryPane query={query}>
      {(dashboard) => (
        <>
          <ListingNotice dashboard={dashboard} />
          <TeachingHero lesson={dashboard.nextLesson} />
          <LaterToday dashboard={dashboard} />
          <WaitingForYou />
          <ProfileChecklist tutor={dashboard.tutor} />
          <EarningsSummary earnings={dashboard.earnings} />
          <TeachingLinks dashboard={dashboard} />
          <AdminCard />
        </>
      )}
    </QueryPane>
  );
}

import { useNavigation } from '@react-navigation/native';
import { findListingBlocker } from '@rehal/domain/marketplace/listing';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../kit';

const BLOCKER_NOTICES = {
  suspended: { icon: 'ban', tone: 'danger' },
  paused: { icon: 'pause-circle', tone: 'warning', routeName: 'TutorProfileEditor' },
  noHours: { icon: 'time', tone: 'warning', routeName: 'Availability' },
};

export function ListingNotice({ dashboard }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  const blocker = findListingBlocker(dashboard);
  if (!blocker) return null;
  const { routeName, ...appearance } = BLOCKER_NOTICES[blocker];
  return (
    <Notice
      {...appearance}
      title={t(`listing.${blocker}.title`)}
      message={t(`listing.${blocker}.message`)}
      actionLabel={routeName && t(`listing.${blocker}.action`)}
      onAction={() => navigate(routeName)}
    />
  );
}

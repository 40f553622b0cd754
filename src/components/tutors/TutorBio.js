import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Touchable, UserText } from '../kit';

const COLLAPSED_LINE_COUNT = 2;
// A longer text needs more than the collapsed lines on a phone.
const MAX_UNCOLLAPSED_LENGTH = 140;

export function TutorBio({ bio }) {
  const { t } = useTranslation('tutors');
  const [isExpanded, setIsExpanded] = useState(false);
  if (bio.length <= MAX_UNCOLLAPSED_LENGTH) return <UserText>{bio}</UserText>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <UserText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{bio}</UserText>
      <AppText variant="captionStrong" color="primary">
        {t(isExpanded ? 'profile.less' : 'profile.more')}
      </AppText>
    </Touchable>
  );
}

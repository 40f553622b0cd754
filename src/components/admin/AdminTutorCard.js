import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, Avatar, Card, Column, Icon, Row } from '../kit';
import { TutorStatusBadges } from './TutorStatusBadges';

export function AdminTutorCard({ tutor, onPress }) {
  const hasLargeText = useHasLargeText();
  const name = useTutorLabels().getTutorName(tutor);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {!hasLargeText && <Avatar name={name} photoUrl={tutor.photoUrl} />}
        <Column isFlexible>
          <AppText variant="header">{name}</AppText>
          <AppText selectable={!onPress} variant="caption" color="mutedText">
            {tutor.email}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" color="mutedText" />}
      </Row>
      <TutorStatusBadges tutor={tutor} />
    </Card>
  );
}

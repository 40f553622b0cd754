import { useNavigation } from '@react-navigation/native';
import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, Avatar, Column, Icon, Row, Touchable } from '../kit';
import { LessonStatusBadge } from './LessonStatusBadge';

/** Returns the route of the tutor's profile or of the student's history, or null without one. */
function findOtherPersonRoute({ role, state, outcome, tutor, student, learnerId }) {
  if (role === 'student') {
    return tutor.displayName && { name: 'TutorDetail', params: { tutorId: tutor.id } };
  }
  const isTaught = CONFIRMED_STATES.includes(state) || outcome === 'attended';
  return isTaught && student.displayName ? { name: 'Student', params: { learnerId } } : null;
}

export function LessonHeading({ lesson }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { getLessonTitle, getOtherPerson } = useLessonLabels();
  const { name, photoUrl } = getOtherPerson(lesson);
  const route = findOtherPersonRoute(lesson);
  const heading = (
    <Row gap="md">
      {!hasLargeText && <Avatar size="large" name={name} photoUrl={photoUrl} />}
      <Column isFlexible gap="xs">
        <AppText variant="header">{getLessonTitle(lesson)}</AppText>
        <LessonStatusBadge lesson={lesson} />
      </Column>
      {route && <Icon name="chevron-forward" color="mutedText" />}
    </Row>
  );
  if (!route) return heading;
  return (
    <Touchable onPress={() => navigation.navigate(route.name, route.params)}>{heading}</Touchable>
  );
}

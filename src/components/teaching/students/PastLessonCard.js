import { useNavigation } from '@react-navigation/native';
import { useLessonLabels } from '../../../hooks/lessons/useLessonLabels';
import { AppText, Card, Icon, Row, UserText } from '../../kit';
import { LessonStatusBadge } from '../../lessons/LessonStatusBadge';
import { PrivateNote } from '../../reports/PrivateNote';

export function PastLessonCard({ lesson }) {
  const { navigate } = useNavigation();
  const { formatDateTime } = useLessonLabels();
  const isAttended = lesson.outcome === 'attended';
  const routeName = isAttended ? 'LessonReport' : 'LessonDetail';
  return (
    <Card onPress={() => navigate(routeName, { lessonId: lesson.id })}>
      <Row>
        <Row isFlexible isWrapping>
          <AppText variant="bodyStrong">{formatDateTime(lesson.startAt)}</AppText>
          {!isAttended && <LessonStatusBadge lesson={lesson} />}
        </Row>
        <Icon name="chevron-forward" color="mutedText" />
      </Row>
      {Boolean(lesson.tutorNote) && <UserText>{lesson.tutorNote}</UserText>}
      <PrivateNote report={lesson} />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../kit';
import { PaymentCountdown } from './PaymentCountdown';

// A status is a completed lesson's outcome, or any other lesson's state.
const STATUS_APPEARANCES = {
  booked: { tone: 'primary', icon: 'calendar' },
  live: { tone: 'audio', icon: 'videocam' },
  attended: { tone: 'primary', icon: 'checkmark-circle' },
  student_absent: { tone: 'warning', icon: 'alert-circle' },
  missed: { tone: 'warning', icon: 'alert-circle' },
  cancelled_student: { tone: 'neutral', icon: 'close-circle' },
  cancelled_tutor: { tone: 'neutral', icon: 'close-circle' },
  expired: { tone: 'neutral', icon: 'time' },
};

export function LessonStatusBadge({ lesson }) {
  const { t } = useTranslation('lessons');
  if (lesson.state === 'pending_payment') return <PaymentCountdown expiresAt={lesson.expiresAt} />;
  const status = lesson.outcome ?? lesson.state;
  const isOwnCancellation = status === `cancelled_${lesson.role}`;
  const label = t(isOwnCancellation ? 'cancelledByYou' : `statuses.${status}`);
  return <Badge label={label} style={styles.badge} {...STATUS_APPEARANCES[status]} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});

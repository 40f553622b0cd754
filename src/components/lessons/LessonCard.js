import { useNavigation } from '@react-navigation/native';
import { canCancelLesson, canJoinLesson, canRateLesson } from '@rehal/domain/marketplace/lessons';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCancelLesson } from '../../hooks/lessons/useCancelLesson';
import { useLessonNow } from '../../hooks/lessons/useLessonNow';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { Badge, Button, ButtonRow, Card, Column, Row } from '../kit';
import { RatingStars } from '../tutors/RatingStars';
import { hasMainButton, LessonMainButton } from './LessonMainButton';
import { LessonRow } from './LessonRow';
import { LessonStatusBadge } from './LessonStatusBadge';

function LessonCardActions({ lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const nowMs = useLessonNow();
  const { cancelLesson, isCancelling } = useCancelLesson(lesson);
  const isUrgent = lesson.state === 'pending_payment' || canJoinLesson(lesson, nowMs);
  return (
    <ButtonRow>
      {canCancelLesson(lesson, lesson.role, nowMs) && (
        <Button
          isCompact
          variant="outline"
          label={t('common:cancel')}
          isLoading={isCancelling}
          onPress={cancelLesson}
        />
      )}
      {canRateLesson(lesson, lesson.role) && (
        <Button
          isCompact
          variant="outline"
          label={t('rating.action')}
          onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
        />
      )}
      <LessonMainButton isCompact lesson={lesson} variant={isUrgent ? 'primary' : 'tonal'} />
    </ButtonRow>
  );
}

export function LessonCard({ lesson }) {
  const { t } = useTranslation('lessons');
  const { formatMoney } = useFormatters();
  return (
    <Card style={styles.card}>
      <LessonRow lesson={lesson} />
      <Row isWrapping>
        <LessonStatusBadge lesson={lesson} />
        {lesson.state === 'pending_payment' && lesson.bookingLessonCount > 1 && (
          <Badge icon="repeat" label={t('weekCount', { count: lesson.bookingLessonCount })} />
        )}
        {lesson.isTrial && <Badge tone="accent" label={t('tutors:freeTrial')} />}
        {lesson.refundedMinor > 0 && (
          <Badge
            label={t('refundAmount', {
              amount: formatMoney(lesson.refundedMinor, lesson.currency),
            })}
          />
        )}
        {lesson.rating && <RatingStars rating={lesson.rating} />}
      </Row>
      {hasMainButton(lesson) && (
        <Column style={styles.actions}>
          <LessonCardActions lesson={lesson} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingHorizontal: 14, paddingBottom: 14 },
  actions: { marginTop: SPACING.md },
});

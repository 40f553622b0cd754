import { useNavigation } from '@react-navigation/native';
import { canJoinLesson } from '@rehal/domain/marketplace/lessons';
import { useTranslation } from 'react-i18next';
import { useLessonNow } from '../../hooks/lessons/useLessonNow';
import { Button } from '../kit';

/** Disabled until the lesson's room opens. */
export function JoinButton({ lesson, ...buttonProps }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const nowMs = useLessonNow();
  const isHostStarting = lesson.role === 'tutor' && lesson.state === 'booked';
  return (
    <Button
      icon="videocam"
      label={t(isHostStarting ? 'startLesson' : 'joinLesson')}
      isDisabled={!canJoinLesson(lesson, nowMs)}
      onPress={() => navigation.navigate('Call', { lessonId: lesson.id })}
      {...buttonProps}
    />
  );
}

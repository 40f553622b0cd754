import {
  FREE_CANCELLATION_HOURS,
  getLessonDeadlines,
  isCancellationFree,
} from '@rehal/domain/marketplace/lessons';
import { SECOND_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useServerNow } from '../../hooks/useNow';
import { AppText, Column, Icon, Row } from '../kit';

/** The exact free-cancellation deadline of `lesson`, which is the first of `lessonCount`. */
export function CancellationPolicy({ lesson, lessonCount = 1 }) {
  const { t } = useTranslation('lessons');
  const { formatDateTime } = useLessonLabels();
  const isFree = isCancellationFree(lesson, useServerNow(SECOND_MS));
  const deadline = formatDateTime(getLessonDeadlines(lesson).freeCancellationUntil);
  const key = `policy.${lessonCount > 1 ? 'weekly' : 'single'}.${isFree ? 'free' : 'late'}`;
  const color = isFree ? 'primary' : 'warning';
  return (
    <Row>
      <Icon
        name={isFree ? 'shield-checkmark-outline' : 'alert-circle-outline'}
        size="small"
        color={color}
      />
      <Column isFlexible>
        <AppText variant="caption" color={color}>
          {t(key, { deadline, hours: FREE_CANCELLATION_HOURS })}
        </AppText>
      </Column>
    </Row>
  );
}

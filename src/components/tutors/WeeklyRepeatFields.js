import { MAX_UPCOMING_LESSON_COUNT } from '@rehal/domain/marketplace/lessons';
import { MAX_WEEK_COUNT } from '@rehal/domain/marketplace/weeklyRepeats';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { SPACING } from '../../theme';
import {
  AdaptiveColumn,
  AdaptiveRow,
  AppText,
  Column,
  Icon,
  Row,
  Stepper,
  SwitchRow,
} from '../kit';

const MIN_REPEAT_WEEK_COUNT = 2;

function getWeekAppearance({ isAvailable, isMoved }) {
  if (!isAvailable) return { icon: 'close-circle', color: 'danger', noteKey: 'repeat.unavailable' };
  if (isMoved) return { icon: 'time', color: 'warning', noteKey: 'repeat.clockChange' };
  return { icon: 'checkmark-circle', color: 'primary' };
}

function WeekRow({ week }) {
  const { t } = useTranslation('tutors');
  const { formatDateTime } = useLessonLabels();
  const { icon, color, noteKey } = getWeekAppearance(week);
  return (
    <Row>
      <Icon name={icon} color={color} />
      <Column isFlexible>
        <AppText>{formatDateTime(week.startAt)}</AppText>
        {noteKey && (
          <AppText variant="caption" color={color}>
            {t(noteKey)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function WeeklyRepeatFields({ form, weeks, remainingLessonCount }) {
  const { t } = useTranslation('tutors');
  const { weekCount } = form.values;
  const maxWeekCount = Math.min(MAX_WEEK_COUNT, remainingLessonCount);
  const canRepeat = maxWeekCount >= MIN_REPEAT_WEEK_COUNT;
  const isRepeating = weekCount >= MIN_REPEAT_WEEK_COUNT;
  const setWeekCount = (count) => form.setFieldValue('weekCount', count);
  return (
    <>
      <SwitchRow
        icon="repeat"
        title={t('repeat.title')}
        subtitle={
          canRepeat && !isRepeating
            ? t('repeat.hint', { count: maxWeekCount })
            : t('repeat.limit', { max: MAX_UPCOMING_LESSON_COUNT })
        }
        value={isRepeating}
        isDisabled={!canRepeat && !isRepeating}
        onChange={(isOn) => setWeekCount(isOn ? maxWeekCount : 1)}
      />
      {isRepeating && (
        <Column gap="sm" style={styles.weeks}>
          <AdaptiveRow>
            <AdaptiveColumn>
              <AppText variant="bodyStrong">{t('repeat.weekCount')}</AppText>
            </AdaptiveColumn>
            <Stepper
              label={t('repeat.weekCount')}
              value={weekCount}
              min={MIN_REPEAT_WEEK_COUNT}
              max={maxWeekCount}
              onChange={setWeekCount}
            />
          </AdaptiveRow>
          {weeks.map((week) => (
            <WeekRow key={week.startAt} week={week} />
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weeks: { paddingBottom: SPACING.md },
});

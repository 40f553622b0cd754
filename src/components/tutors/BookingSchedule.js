import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Avatar, ListCard, ListRow, SwitchRow } from '../kit';
import { WeeklyRepeatFields } from './WeeklyRepeatFields';

/** The tutor, the time, the trial and the weekly repeat of the booking form. */
export function BookingSchedule({ tutor, bookingForm, onChangeTime }) {
  const { t } = useTranslation('tutors');
  const { formatDuration } = useFormatters();
  const { formatPrice, getTutorPerson } = useTutorLabels();
  const { formatDateTime, formatOtherLocalTime } = useLessonLabels();
  const { form, weeks, priceMinor, isTrialOffered } = bookingForm;
  const { startAt, durationMin, isTrial } = form.values;
  const person = getTutorPerson(tutor);
  const changeLabel = (
    <AppText variant="captionStrong" color="primary">
      {t('booking.changeTime')}
    </AppText>
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar size="small" name={person.name} photoUrl={tutor.photoUrl} />}
        title={person.name}
        subtitle={joinDetails([
          formatDuration(durationMin),
          formatPrice(priceMinor, tutor.currency),
        ])}
      />
      <ListRow
        icon="calendar-outline"
        title={formatDateTime(startAt)}
        subtitle={formatOtherLocalTime(startAt, person)}
        trailing={changeLabel}
        onPress={onChangeTime}
      />
      {(isTrialOffered || isTrial) && (
        <SwitchRow
          icon="gift-outline"
          title={t('booking.useTrial')}
          subtitle={t('booking.trialHint')}
          value={isTrial}
          onChange={(value) => form.setValues({ ...form.values, isTrial: value, weekCount: 1 })}
        />
      )}
      {!isTrial && (
        <WeeklyRepeatFields
          form={form}
          weeks={weeks}
          remainingLessonCount={tutor.viewer.remainingLessonCount}
        />
      )}
    </ListCard>
  );
}

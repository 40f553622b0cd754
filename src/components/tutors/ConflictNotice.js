import { hasLearnerConflict } from '@rehal/domain/marketplace/schedule';
import { useTranslation } from 'react-i18next';
import { useLessonsQuery } from '../../api/lessons';
import { Notice } from '../kit';

function getTextKeys({ form, weeks }, upcomingLessons) {
  if (weeks[0].isAvailable) return ['repeat.conflictTitle', 'repeat.conflictMessage'];
  return hasLearnerConflict(form.values, upcomingLessons)
    ? ['booking.learnerConflictTitle', 'booking.learnerConflictMessage']
    : ['errors.slot_unavailable', 'booking.notCharged'];
}

/** Says why a week of `bookingForm` is unavailable. */
export function ConflictNotice({ bookingForm }) {
  const { t } = useTranslation('tutors');
  const { data } = useLessonsQuery({ period: 'upcoming' });
  const [titleKey, messageKey] = getTextKeys(bookingForm, data?.items ?? []);
  return <Notice tone="warning" title={t(titleKey)} message={t(messageKey)} />;
}

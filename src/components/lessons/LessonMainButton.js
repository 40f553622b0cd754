import { useNavigation } from '@react-navigation/native';
import { CONFIRMED_STATES, UPCOMING_STATES } from '@rehal/domain/marketplace/lessons';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../kit';
import { JoinButton } from './JoinButton';

/** A past lesson has none for its tutor, or after the tutor's account is deleted. */
export function hasMainButton({ state, role, tutor }) {
  return UPCOMING_STATES.includes(state) || (role === 'student' && tutor.displayName !== null);
}

/** Join, Pay or Book again, according to the lesson's state. */
export function LessonMainButton({ lesson, ...buttonProps }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { bookingId, tutorId, durationMin, learnerId, speciality, startAt } = lesson;

  if (CONFIRMED_STATES.includes(lesson.state))
    return <JoinButton lesson={lesson} {...buttonProps} />;
  if (lesson.state === 'pending_payment') {
    const label = t('payment.pay', {
      amount: formatMoney(lesson.bookingAmountMinor, lesson.currency),
    });
    return (
      <Button
        label={label}
        onPress={() => navigation.navigate('Checkout', { bookingId })}
        {...buttonProps}
      />
    );
  }
  const params = {
    tutorId,
    durationMin,
    learnerId,
    speciality,
    previousStartAt: startAt,
    wasUnpaid: lesson.state === 'expired',
  };
  return (
    <Button
      label={t('bookAgain')}
      onPress={() => navigation.navigate('Booking', params)}
      {...buttonProps}
    />
  );
}

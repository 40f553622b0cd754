import { useTranslation } from 'react-i18next';
import { useBookingRefusal } from '../../hooks/tutors/useBookingRefusal';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../kit';
import { CancellationPolicy } from '../lessons/CancellationPolicy';
import { ConflictNotice } from './ConflictNotice';
import { RefusalNotice } from './RefusalNotice';

/** The total and its terms or, when the booking would be refused, the reason. */
export function BookingFooter({ tutor, bookingForm, onChangeTime }) {
  const { t } = useTranslation('tutors');
  const { formatMoney } = useFormatters();
  const refusal = useBookingRefusal(tutor);
  const { form, weeks, priceMinor, isChildRefused, booking } = bookingForm;
  const submitProps = {
    isLoading: form.isSubmitting || Boolean(booking),
    onPress: form.submitForm,
  };

  if (refusal && !booking) return <RefusalNotice code={refusal} />;
  if (isChildRefused) return <RefusalNotice code="tutor_not_verified" />;
  if (weeks.some(({ isAvailable }) => !isAvailable)) {
    return (
      <>
        <ConflictNotice bookingForm={bookingForm} />
        <Button label={t('booking.chooseAnotherTime')} onPress={onChangeTime} />
      </>
    );
  }
  if (priceMinor === 0) return <Button label={t('booking.bookFree')} {...submitProps} />;

  const amount = formatMoney(priceMinor * weeks.length, tutor.currency);
  const label =
    weeks.length > 1
      ? t('booking.payForLessons', { amount, count: weeks.length })
      : t('lessons:payment.pay', { amount });
  return (
    <>
      <CancellationPolicy lesson={form.values} lessonCount={weeks.length} />
      <Button icon="lock-closed" label={label} {...submitProps} />
    </>
  );
}

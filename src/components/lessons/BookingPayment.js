import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../api/ApiError';
import { usePayBookingMutation } from '../../api/bookings';
import { useCancelLesson } from '../../hooks/lessons/useCancelLesson';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, Header, ListCard, Screen } from '../kit';
import { BookingStatusHeading } from './BookingStatusHeading';
import { CancellationPolicy } from './CancellationPolicy';
import { LessonRow } from './LessonRow';
import { PaymentCountdown } from './PaymentCountdown';

const STATUS_APPEARANCES = {
  unpaid: { icon: 'card-outline', tone: 'accent' },
  declined: { icon: 'card-outline', tone: 'danger' },
  unknown: { icon: 'cloud-offline-outline', tone: 'warning' },
};

function getPaymentStatus(error) {
  if (error?.code === 'payment_declined') return 'declined';
  return error && isTransientError(error) ? 'unknown' : 'unpaid';
}

/** Opens the processor's page at once, and stays behind it for a decline or another attempt. */
export function BookingPayment({ booking }) {
  const { t } = useTranslation('lessons');
  const { formatMoney } = useFormatters();
  const { checkoutUrl, lessons } = booking;
  const { mutate: payBooking, error, isPending } = usePayBookingMutation(booking.id);
  const { cancelLesson, isCancelling } = useCancelLesson(lessons[0]);
  const status = getPaymentStatus(error);

  useEffect(() => payBooking(checkoutUrl), [payBooking, checkoutUrl]);

  const footer = (
    <>
      {status === 'unknown' ? (
        <Button label={t('payment.check')} onPress={() => payBooking(null)} />
      ) : (
        <Button
          icon="lock-closed"
          label={t('payment.pay', { amount: formatMoney(booking.amountMinor, booking.currency) })}
          isLoading={isPending}
          onPress={() => payBooking(checkoutUrl)}
        />
      )}
      <Button
        isCompact
        variant="dangerText"
        label={t('payment.cancel')}
        isLoading={isCancelling}
        isDisabled={isPending}
        onPress={cancelLesson}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('payment.title')} />} footer={footer}>
      <BookingStatusHeading
        title={t(`payment.${status}.title`)}
        message={t(`payment.${status}.message`)}
        {...STATUS_APPEARANCES[status]}
      >
        <PaymentCountdown expiresAt={booking.expiresAt} />
      </BookingStatusHeading>
      <ListCard>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
      </ListCard>
      <CancellationPolicy lesson={lessons[0]} lessonCount={lessons.length} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { EmptyState, Header, QueryScreen, Screen } from '../../components/kit';
import { BookingConfirmation } from '../../components/lessons/BookingConfirmation';
import { BookingPayment } from '../../components/lessons/BookingPayment';

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation('lessons');

  function renderBooking(booking) {
    if (booking.state === 'pending_payment') return <BookingPayment booking={booking} />;

    // The confirmation links to each lesson, so the user can return to it after cancelling one.
    const lessons = booking.lessons.filter(({ cancelledAt }) => !cancelledAt);
    const isExpired = booking.state === 'expired';
    if (!isExpired && lessons.length > 0) {
      return <BookingConfirmation booking={{ ...booking, lessons }} />;
    }

    const [{ tutorId, startAt, durationMin }] = booking.lessons;
    return (
      <Screen header={<Header title={t('tutors:booking.title')} />}>
        <EmptyState
          icon={isExpired ? 'time-outline' : 'close-circle-outline'}
          tone="warning"
          title={t(isExpired ? 'payment.expiredTitle' : 'cancel.done')}
          message={isExpired && t('payment.expiredMessage')}
          actionLabel={t('tutors:booking.chooseAnotherTime')}
          onAction={() => navigation.popTo('TutorDetail', { tutorId, startAt, durationMin })}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen query={useBookingQuery(route.params.bookingId)} title={t('payment.title')}>
      {renderBooking}
    </QueryScreen>
  );
}

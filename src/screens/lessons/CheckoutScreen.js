import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { EmptyState, Header, QueryScreen, Screen } from '../../components/kit';
import { BookingConfirmation } from '../../components/lessons/BookingConfirmation';
import { BookingPayment } from '../../components/lessons/BookingPayment';

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation('lessons');

  function renderBooking(booking) {
    if (booking.state === 'pending_payment') return <BookingPayment booking={booking} />;
    if (booking.state === 'confirmed') return <BookingConfirmation booking={booking} />;
    return (
      <Screen header={<Header title={t('payment.title')} />}>
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('payment.expiredTitle')}
          message={t('payment.expiredMessage')}
          actionLabel={t('tutors:booking.chooseAnotherTime')}
          onAction={() => navigation.popTo('TutorDetail', { tutorId: booking.lessons[0].tutorId })}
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

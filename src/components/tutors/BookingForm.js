import { useNavigation } from '@react-navigation/native';
import { MAX_GOAL_NOTE_LENGTH } from '@rehal/domain/schemas/bookings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingForm } from '../../hooks/tutors/useBookingForm';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Field, FormTextField, Header, OptionalChoiceChips, Screen } from '../kit';
import { BookingFooter } from './BookingFooter';
import { BookingLearnerFields } from './BookingLearnerFields';
import { BookingSchedule } from './BookingSchedule';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import { PaymentsUnavailableDialog } from './PaymentsUnavailableDialog';

export function BookingForm({ tutor, learners, draft }) {
  const { t } = useTranslation('tutors');
  const navigation = useNavigation();
  const { getTutorName } = useTutorLabels();
  const [isChangingTime, setIsChangingTime] = useState(false);
  const bookingForm = useBookingForm(tutor, learners, draft);
  const { form, booking } = bookingForm;
  const person = { id: tutor.id, name: getTutorName(tutor), tz: tutor.tz };
  const sectionProps = { tutor, bookingForm, onChangeTime: () => setIsChangingTime(true) };
  useDiscardGuard(Boolean(form.values.goalNote || form.values.learnerLabel) && !booking);

  // An effect, so that the discard guard is off when the screen is replaced.
  useEffect(() => {
    if (booking) navigation.replace('Checkout', { bookingId: booking.id });
  }, [booking, navigation]);

  return (
    <Screen
      header={<Header title={t('booking.title')} />}
      footer={<BookingFooter {...sectionProps} />}
    >
      <BookingSchedule person={person} {...sectionProps} />
      <BookingLearnerFields form={form} learners={learners} />
      <Field label={t('booking.speciality')}>
        <OptionalChoiceChips
          options={tutor.specialities}
          getLabel={(speciality) => t(`specialities.${speciality}`)}
          value={form.values.speciality}
          onChange={(speciality) => form.setFieldValue('speciality', speciality)}
        />
      </Field>
      <FormTextField
        multiline
        form={form}
        name="goalNote"
        label={t('booking.goalNote')}
        placeholder={t('booking.goalNotePlaceholder')}
        lengthLimit={MAX_GOAL_NOTE_LENGTH}
      />
      <ChangeTimeSheet
        isOpen={isChangingTime}
        slotsQuery={bookingForm.slotsQuery}
        tutor={person}
        value={form.values.startAt}
        onChange={(startAt) => form.setFieldValue('startAt', startAt)}
        onClose={() => setIsChangingTime(false)}
      />
      <PaymentsUnavailableDialog
        isOpen={bookingForm.arePaymentsUnavailable}
        onClose={bookingForm.clearBookingError}
      />
    </Screen>
  );
}

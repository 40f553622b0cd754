import { useNavigation } from '@react-navigation/native';
import { listSubjects } from '@rehal/domain/marketplace/tutors';
import { MAX_GOAL_NOTE_LENGTH } from '@rehal/domain/schemas/bookings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingForm } from '../../hooks/tutors/useBookingForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getControlProps } from '../../utils/getControlProps';
import { Field, FormTextField, Header, OptionalChoiceChips, Screen } from '../kit';
import { BookingFooter } from './BookingFooter';
import { BookingLearnerFields } from './BookingLearnerFields';
import { BookingSchedule } from './BookingSchedule';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import { InvalidFormHint } from './InvalidFormHint';
import { PaymentsUnavailableDialog } from './PaymentsUnavailableDialog';

export function BookingForm({ tutor, learners, draft }) {
  const { t } = useTranslation('tutors');
  const navigation = useNavigation();
  const [isChangingTime, setIsChangingTime] = useState(false);
  const bookingForm = useBookingForm(tutor, learners, draft);
  const { form, booking } = bookingForm;
  const subjects = listSubjects(tutor);
  const sectionProps = { tutor, bookingForm, onChangeTime: () => setIsChangingTime(true) };
  useDiscardGuard(Boolean(form.values.goalNote || form.values.learnerLabel) && !booking);

  // An effect, so that the discard guard is off when the screen is replaced.
  useEffect(() => {
    if (booking) navigation.replace('Checkout', { bookingId: booking.id });
  }, [booking, navigation]);

  const footer = (
    <>
      <InvalidFormHint form={form} />
      <BookingFooter {...sectionProps} />
    </>
  );
  return (
    <Screen header={<Header title={t('booking.title')} />} footer={footer}>
      <BookingSchedule {...sectionProps} />
      <BookingLearnerFields form={form} learners={learners} />
      {subjects.length > 0 && (
        <Field label={t('booking.speciality')}>
          <OptionalChoiceChips
            options={subjects}
            getLabel={(speciality) => t(`specialities.${speciality}`)}
            {...getControlProps(form, 'speciality')}
          />
        </Field>
      )}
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
        tutor={tutor}
        bookingForm={bookingForm}
        onClose={() => setIsChangingTime(false)}
      />
      <PaymentsUnavailableDialog
        isOpen={bookingForm.arePaymentsUnavailable}
        onClose={bookingForm.clearBookingError}
      />
    </Screen>
  );
}

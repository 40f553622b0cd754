import { planWeeklyLessons } from '@rehal/domain/marketplace/slotCalendar';
import { getLessonPrice, listSubjects, TRIAL_DURATION_MIN } from '@rehal/domain/marketplace/tutors';
import { bookingFormSchema } from '@rehal/domain/schemas/bookings';
import { useMemo } from 'react';
import { NETWORK_ERROR_CODE } from '../../api/ApiError';
import { useCreateBookingMutation } from '../../api/bookings';
import { useTutorSlotsQuery } from '../../api/tutors';
import { useForm } from '../useForm';
import { useFormatters } from '../useFormatters';

// The form explains these errors itself, so they get no toast.
const INLINE_ERROR_CODES = ['slot_unavailable', 'payments_unavailable'];

function canUseTrial(tutor, durationMin) {
  return tutor.viewer.isTrialAvailable && durationMin === TRIAL_DURATION_MIN;
}

function createInitialValues(tutor, { startAt, durationMin, learnerId, speciality }) {
  return {
    tutorId: tutor.id,
    startAt,
    durationMin,
    // null stands for a new learner, who is described by `learnerLabel` and `isChild`.
    learnerId,
    learnerLabel: '',
    isChild: true,
    speciality: listSubjects(tutor).includes(speciality) ? speciality : null,
    goalNote: '',
    weekCount: 1,
    isTrial: canUseTrial(tutor, durationMin),
  };
}

/** `draft` is the initial `{ startAt, durationMin, learnerId, speciality }`. */
export function useBookingForm(tutor, learners, draft) {
  const { viewerTz } = useFormatters();
  const createBooking = useCreateBookingMutation();
  const form = useForm({
    schema: bookingFormSchema,
    initialValues: createInitialValues(tutor, draft),
    onSubmit: (values) =>
      createBooking.mutateAsync(values).catch((error) => {
        if (!INLINE_ERROR_CODES.includes(error.code)) throw error;
      }),
  });

  const { startAt, durationMin, learnerId, weekCount } = form.values;
  const slotsQuery = useTutorSlotsQuery(tutor.id, {
    durationMin,
    learnerId,
    includeLaterWeeks: true,
  });
  const { slots, laterSlots } = slotsQuery.data ?? {};
  const weeks = useMemo(
    () =>
      planWeeklyLessons({
        startAt,
        weekCount,
        tutorTz: tutor.tz,
        viewerTz,
        slots: slots?.concat(laterSlots) ?? [],
      }),
    [startAt, weekCount, tutor.tz, viewerTz, slots, laterSlots],
  );
  // A booking occupies its own slots, and one can exist after a request whose reply was lost.
  const mayHaveBooking =
    createBooking.isSuccess || createBooking.error?.code === NETWORK_ERROR_CODE;
  const canCheckSlots = slotsQuery.isSuccess && !slotsQuery.isPlaceholderData && !mayHaveBooking;
  const { isChild } = learners.find(({ id }) => id === learnerId) ?? form.values;

  function setDuration(minutes) {
    const isTrial = weekCount === 1 && canUseTrial(tutor, minutes);
    form.setValues({ ...form.values, durationMin: minutes, isTrial });
  }

  return {
    form,
    slotsQuery,
    setDuration,
    isTrialOffered: canUseTrial(tutor, durationMin),
    weeks: weeks.map((week) => ({ ...week, isAvailable: week.isAvailable || !canCheckSlots })),
    priceMinor: getLessonPrice(tutor, form.values),
    isChildRefused: isChild && !tutor.isVerified,
    arePaymentsUnavailable: createBooking.error?.code === 'payments_unavailable',
    clearBookingError: createBooking.reset,
    booking: createBooking.data,
  };
}

import { suggestRepeatSlot } from '@rehal/domain/marketplace/slotCalendar';
import { useTranslation } from 'react-i18next';
import { useLearnersQuery } from '../../api/learners';
import { useTutorQuery, useTutorSlotsQuery } from '../../api/tutors';
import { QueryScreen } from '../../components/kit';
import { BookingForm } from '../../components/tutors/BookingForm';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useFormatters } from '../../hooks/useFormatters';

function suggestStartAt({ previousStartAt, wasUnpaid }, slots, viewerTz) {
  if (wasUnpaid && slots.includes(previousStartAt)) return previousStartAt;
  // With no slot to suggest, the form shows `previousStartAt` as unavailable.
  return suggestRepeatSlot(slots, previousStartAt, viewerTz) ?? previousStartAt;
}

function BookingDraft({ params, learners }) {
  const { t } = useTranslation('tutors');
  const { viewerTz } = useFormatters();
  const selectedLearner = useSelectedLearner();
  const { tutorId, durationMin } = params;
  const requestedLearnerId = params.learnerId ?? selectedLearner.learnerId;
  // The learner of a past lesson can have been removed.
  const { id: learnerId } = learners.find(({ id }) => id === requestedLearnerId) ?? learners[0];
  const tutorQuery = useTutorQuery(tutorId);
  const slotsQuery = useTutorSlotsQuery(tutorId, {
    durationMin,
    learnerId,
    includeLaterWeeks: true,
  });

  function renderForm({ slots }) {
    const startAt = params.startAt ?? suggestStartAt(params, slots, viewerTz);
    return (
      <BookingForm
        tutor={tutorQuery.data}
        learners={learners}
        draft={{ ...params, startAt, learnerId }}
      />
    );
  }

  return (
    <QueryScreen query={tutorQuery.data ? slotsQuery : tutorQuery} title={t('booking.title')}>
      {renderForm}
    </QueryScreen>
  );
}

/**
 * Takes `tutorId`, `durationMin` and either `startAt` or, to book a past lesson again, its
 * `previousStartAt`, `learnerId`, `speciality` and `wasUnpaid`.
 */
export function BookingScreen({ route }) {
  const { t } = useTranslation('tutors');
  return (
    <QueryScreen query={useLearnersQuery()} title={t('booking.title')}>
      {(learners) => <BookingDraft params={route.params} learners={learners} />}
    </QueryScreen>
  );
}

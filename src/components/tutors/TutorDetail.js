import { useNavigation } from '@react-navigation/native';
import { findNearestSlot } from '@rehal/domain/marketplace/slotCalendar';
import { LESSON_DURATIONS, TRIAL_DURATION_MIN } from '@rehal/domain/marketplace/tutors';
import { useTranslation } from 'react-i18next';
import { useTutorSlotsQuery } from '../../api/tutors';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useBookingRefusal } from '../../hooks/tutors/useBookingRefusal';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { useRefreshActiveQueries } from '../../hooks/useRefreshActiveQueries';
import { useUser } from '../../hooks/useSession';
import { Header, IconButton, Notice, QueryView, Screen } from '../kit';
import { SafetyMenu } from '../messages/SafetyMenu';
import { DurationControl } from './DurationControl';
import { RefusalNotice } from './RefusalNotice';
import { ReviewsSection } from './ReviewsSection';
import { SlotFooter } from './SlotFooter';
import { SlotPicker } from './SlotPicker';
import { TutorProfileHeader } from './TutorProfileHeader';

function TutorDetailHeader({ person }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  if (useUser()?.id === person.id) return <Header />;
  return (
    <Header>
      <IconButton
        icon="chatbubble-outline"
        label={t('messagePerson', { name: person.name })}
        onPress={() => navigation.navigate('Thread', { tutorId: person.id })}
      />
      <SafetyMenu person={person} reportSubject={{ userId: person.id }} />
    </Header>
  );
}

/** `selection` is `{ durationMin, startAt }`, each optional, and `onSelect` receives a change to it. */
export function TutorDetail({ tutor, selection, onSelect }) {
  const { t } = useTranslation('tutors');
  const navigation = useNavigation();
  const { isChild } = useSelectedLearner();
  const refusal = useBookingRefusal(tutor);
  const durationMin =
    LESSON_DURATIONS.find((minutes) => minutes === selection.durationMin) ?? LESSON_DURATIONS[0];
  const slotsQuery = useTutorSlotsQuery(tutor.id, { durationMin });
  const slots = slotsQuery.data?.slots ?? [];
  const startAt = findNearestSlot(slots, selection.startAt) ?? slots[0];
  const person = useTutorLabels().getTutorPerson(tutor);
  const showsSlots = tutor.active && !tutor.viewer.isBlocked;

  const slotFooter = startAt && (
    <SlotFooter
      startAt={startAt}
      tutor={person}
      label={t('bookLesson')}
      isDisabled={slotsQuery.isPlaceholderData}
      onPress={() => navigation.navigate('Booking', { tutorId: tutor.id, startAt, durationMin })}
    />
  );
  return (
    <Screen
      header={<TutorDetailHeader person={person} />}
      footer={refusal ? <RefusalNotice code={refusal} /> : slotFooter}
      onRefresh={useRefreshActiveQueries()}
    >
      <TutorProfileHeader tutor={tutor} />
      {!tutor.isVerified && (
        <Notice tone={isChild ? 'warning' : 'neutral'} message={t('errors.tutor_not_verified')} />
      )}
      {showsSlots && (
        <>
          {tutor.viewer.isTrialAvailable && (
            <Notice
              icon="gift-outline"
              message={t('profile.trial', { minutes: TRIAL_DURATION_MIN })}
            />
          )}
          <DurationControl
            tutor={tutor}
            value={durationMin}
            onChange={(minutes) => onSelect({ durationMin: minutes })}
          />
          <QueryView query={slotsQuery}>
            {() => (
              <SlotPicker
                slots={slots}
                tutor={person}
                value={startAt}
                onChange={(slot) => onSelect({ startAt: slot })}
              />
            )}
          </QueryView>
        </>
      )}
      <ReviewsSection tutor={tutor} />
    </Screen>
  );
}

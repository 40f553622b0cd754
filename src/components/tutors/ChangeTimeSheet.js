import { findNearestSlot } from '@rehal/domain/marketplace/slotCalendar';
import { useTranslation } from 'react-i18next';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { QueryView, Sheet } from '../kit';
import { DurationControl } from './DurationControl';
import { SlotFooter } from './SlotFooter';
import { SlotPicker } from './SlotPicker';

/** A choice applies at once. When the form's start is not free, the nearest slot is offered. */
export function ChangeTimeSheet({ tutor, bookingForm, isOpen, onClose }) {
  const { t } = useTranslation('tutors');
  const person = useTutorLabels().getTutorPerson(tutor);
  const { form, slotsQuery, setDuration } = bookingForm;
  const slots = slotsQuery.data?.slots ?? [];
  const startAt = findNearestSlot(slots, form.values.startAt);
  const setStartAt = (slot) => form.setFieldValue('startAt', slot);

  function handleAccept() {
    setStartAt(startAt);
    onClose();
  }

  const footer = startAt && (
    <SlotFooter
      startAt={startAt}
      tutor={person}
      label={t('booking.useTime')}
      isDisabled={slotsQuery.isPlaceholderData}
      onPress={handleAccept}
    />
  );
  return (
    <Sheet title={t('booking.chooseAnotherTime')} footer={footer} isOpen={isOpen} onClose={onClose}>
      <DurationControl tutor={tutor} value={form.values.durationMin} onChange={setDuration} />
      <QueryView query={slotsQuery}>
        {() => <SlotPicker slots={slots} tutor={person} value={startAt} onChange={setStartAt} />}
      </QueryView>
    </Sheet>
  );
}

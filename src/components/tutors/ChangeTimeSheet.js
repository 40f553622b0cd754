import { findNearestSlot } from '@rehal/domain/marketplace/slotCalendar';
import { useTranslation } from 'react-i18next';
import { QueryView, Sheet } from '../kit';
import { SlotFooter } from './SlotFooter';
import { SlotPicker } from './SlotPicker';

/** A pressed slot applies at once. When `value` is no longer free, the nearest slot is offered. */
export function ChangeTimeSheet({ isOpen, slotsQuery, tutor, value, onChange, onClose }) {
  const { t } = useTranslation('tutors');
  const slots = slotsQuery.data?.slots ?? [];
  const startAt = findNearestSlot(slots, value);

  function handleAccept() {
    onChange(startAt);
    onClose();
  }

  return (
    <Sheet title={t('booking.chooseAnotherTime')} isOpen={isOpen} onClose={onClose}>
      <QueryView query={slotsQuery}>
        {() => <SlotPicker slots={slots} tutor={tutor} value={startAt} onChange={onChange} />}
      </QueryView>
      {startAt && (
        <SlotFooter
          startAt={startAt}
          tutor={tutor}
          label={t('booking.useTime')}
          onPress={handleAccept}
        />
      )}
    </Sheet>
  );
}

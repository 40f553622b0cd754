import { findNearestSlot } from '@rehal/domain/marketplace/slotCalendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Sheet } from '../kit';
import { SlotFooter } from './SlotFooter';
import { SlotPicker } from './SlotPicker';

function SlotChooser({ slots, tutor, initialStartAt, onSelect }) {
  const { t } = useTranslation('tutors');
  const [preferredStartAt, setPreferredStartAt] = useState(initialStartAt);
  const startAt = findNearestSlot(slots, preferredStartAt);
  return (
    <>
      <SlotPicker slots={slots} tutor={tutor} value={startAt} onChange={setPreferredStartAt} />
      {startAt && (
        <SlotFooter
          startAt={startAt}
          tutor={tutor}
          label={t('booking.useTime')}
          onPress={() => onSelect(startAt)}
        />
      )}
    </>
  );
}

export function ChangeTimeSheet({ isOpen, slotsQuery, onSelect, onClose, ...chooserProps }) {
  const { t } = useTranslation('tutors');

  function handleSelect(startAt) {
    onSelect(startAt);
    onClose();
  }

  return (
    <Sheet title={t('booking.chooseAnotherTime')} isOpen={isOpen} onClose={onClose}>
      <QueryView query={slotsQuery}>
        {({ slots }) => <SlotChooser slots={slots} onSelect={handleSelect} {...chooserProps} />}
      </QueryView>
    </Sheet>
  );
}

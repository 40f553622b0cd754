import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useZoneCityName } from '../../../data/cities';
import { ListCard, ListRow } from '../../kit';
import { TimeZonePickerSheet } from '../../prayer/TimeZonePickerSheet';

export function ScheduleZoneCard({ value: tz, onChange }) {
  const { t } = useTranslation('teaching');
  const [isOpen, setIsOpen] = useState(false);
  const city = useZoneCityName(tz);
  return (
    <>
      <ListCard>
        <ListRow
          icon="globe-outline"
          title={t('tutors:zoneTime', { city })}
          subtitle={t('hours.zoneHint')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <TimeZonePickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={onChange} />
    </>
  );
}

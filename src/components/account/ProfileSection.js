import { formatUtcOffset } from '@rehal/domain/prayer/calendar';
import { MINUTE_MS } from '@rehal/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/me';
import { useZoneCityName } from '../../data/cities';
import { useDeviceNow } from '../../hooks/useNow';
import { showErrorToast } from '../../utils/errorMessages';
import { joinDetails } from '../../utils/joinDetails';
import { ListCard, ListRow, Section } from '../kit';
import { TimeZonePickerSheet } from '../prayer/TimeZonePickerSheet';
import { NameDialog } from './NameDialog';
import { PhoneZoneNotice } from './PhoneZoneNotice';
import { RouteRow } from './RouteRow';

export function ProfileSection({ user }) {
  const { t } = useTranslation('account');
  const updateUser = useUpdateUserMutation();
  const nowMs = useDeviceNow(MINUTE_MS);
  const city = useZoneCityName(user.tz);
  const [editedField, setEditedField] = useState(null);
  const stopEditing = () => setEditedField(null);
  const saveZone = (tz) => updateUser.mutate({ tz }, { onError: showErrorToast });

  return (
    <Section title={t('sections.account')}>
      <PhoneZoneNotice accountTz={user.tz} nowMs={nowMs} onSelect={saveZone} />
      <ListCard>
        <ListRow
          icon="person-outline"
          title={t('signIn:name.label')}
          subtitle={joinDetails([user.displayName])}
          onPress={() => setEditedField('name')}
        />
        <ListRow
          icon="globe-outline"
          tone="audio"
          title={t('prayer:timeZone.title')}
          subtitle={t('prayer:zoneCaption', { city, offset: formatUtcOffset(nowMs, user.tz) })}
          onPress={() => setEditedField('zone')}
        />
        {user.role.includes('tutor') ? (
          <RouteRow
            name="tutorProfile"
            routeName="TutorProfileEditor"
            icon="school-outline"
            tone="accent"
          />
        ) : (
          <RouteRow
            name="becomeTutor"
            routeName="BecomeTutor"
            icon="school-outline"
            tone="accent"
          />
        )}
        <RouteRow name="blocked" routeName="BlockedPeople" icon="ban-outline" tone="rose" />
        {user.isAdmin && <RouteRow name="admin" routeName="Admin" icon="briefcase-outline" />}
      </ListCard>
      {editedField === 'name' && <NameDialog user={user} onClose={stopEditing} />}
      <TimeZonePickerSheet
        isOpen={editedField === 'zone'}
        onClose={stopEditing}
        onSelect={saveZone}
      />
    </Section>
  );
}

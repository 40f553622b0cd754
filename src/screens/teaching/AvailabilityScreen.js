import { useTranslation } from 'react-i18next';
import { useAvailabilityQuery } from '../../api/tutorProfile';
import { QueryScreen } from '../../components/kit';
import { AvailabilityEditor } from '../../components/teaching/availability/AvailabilityEditor';

export function AvailabilityScreen() {
  const { t } = useTranslation('teaching');
  return (
    <QueryScreen query={useAvailabilityQuery()} title={t('availability.title')}>
      {(availability) => <AvailabilityEditor availability={availability} />}
    </QueryScreen>
  );
}

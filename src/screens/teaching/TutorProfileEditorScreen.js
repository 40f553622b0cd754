import { useTranslation } from 'react-i18next';
import { useDashboardQuery } from '../../api/teaching';
import { QueryScreen } from '../../components/kit';
import { ProfileEditor } from '../../components/teaching/profile/ProfileEditor';

/** Takes an optional `section`: "about", "subjects" or "prices". */
export function TutorProfileEditorScreen({ route }) {
  const { t } = useTranslation('teaching');
  return (
    <QueryScreen query={useDashboardQuery()} title={t('profile.title')}>
      {({ tutor }) => <ProfileEditor tutor={tutor} initialSection={route.params?.section} />}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessages';
import { Notice } from '../kit';

const FIND_TUTOR = { labelKey: 'tutors:findTutor', routeName: 'TutorBrowse' };
const NEXT_STEPS = {
  own_profile: { labelKey: 'teaching:listing.paused.action', routeName: 'TutorProfileEditor' },
  blocked: FIND_TUTOR,
  tutor_unavailable: FIND_TUTOR,
  tutor_not_verified: { ...FIND_TUTOR, params: { verified: true } },
  too_many_lessons: { labelKey: 'lessons:list.titles.student', routeName: 'MyLessons' },
};

/** Explains the booking error `code`, and offers a next step. */
export function RefusalNotice({ code }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { labelKey, routeName, params } = NEXT_STEPS[code];
  return (
    <Notice
      tone={code === 'own_profile' ? 'neutral' : 'warning'}
      message={getErrorMessage({ code })}
      actionLabel={t(labelKey)}
      onAction={() => navigate(routeName, params)}
    />
  );
}

import { tutorProfileFormSchema } from '@rehal/domain/schemas/teachingForms';
import { validateInput } from '@rehal/domain/schemas/validateInput';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/useSession';
import { Section } from '../../kit';
import { TutorCard } from '../../tutors/TutorCard';
import { TutorProfileHeader } from '../../tutors/TutorProfileHeader';

/** A new tutor as students will see them. The values of `form` must be valid. */
export function ProfilePreview({ form: { values } }) {
  const { t } = useTranslation('teaching');
  const { displayName } = useUser();
  const { value: profile } = validateInput(tutorProfileFormSchema, values);
  const tutor = { ...profile, displayName, tz: values.tz, ratingCount: 0, lessonCount: 0 };
  return (
    <>
      <Section title={t('steps.preview.card')}>
        <TutorCard tutor={tutor} />
      </Section>
      <Section title={t('steps.preview.page')}>
        <TutorProfileHeader tutor={tutor} />
      </Section>
    </>
  );
}

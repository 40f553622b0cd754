import { SPECIALITIES } from '@rehal/domain/marketplace/tutors';
import { MAX_LANGUAGE_COUNT } from '@rehal/domain/schemas/tutors';
import { useTranslation } from 'react-i18next';
import { TUTOR_LANGUAGES, useTutorLabels } from '../../../hooks/tutors/useTutorLabels';
import { getFormFieldError } from '../../../hooks/useForm';
import { getControlProps } from '../../../utils/getControlProps';
import { Field, FormTextField, MultipleChoiceChips } from '../../kit';

export function SubjectFields({ form }) {
  const { t } = useTranslation('teaching');
  const { getLanguageName } = useTutorLabels();
  return (
    <>
      <Field label={t('profile.specialities')} error={getFormFieldError(form, 'specialities')}>
        <MultipleChoiceChips
          options={SPECIALITIES}
          getLabel={(speciality) => t(`tutors:specialities.${speciality}`)}
          {...getControlProps(form, 'specialities')}
        />
      </Field>
      <Field label={t('profile.languages')} error={getFormFieldError(form, 'languages')}>
        <MultipleChoiceChips
          options={TUTOR_LANGUAGES}
          getLabel={getLanguageName}
          maxCount={MAX_LANGUAGE_COUNT}
          {...getControlProps(form, 'languages')}
        />
      </Field>
      <FormTextField
        form={form}
        name="ijazah"
        label={t('profile.ijazah')}
        hint={t('profile.ijazahHint')}
        autoCapitalize="words"
      />
    </>
  );
}

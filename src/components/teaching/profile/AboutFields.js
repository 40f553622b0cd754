import { GENDERS } from '@rehal/domain/marketplace/tutors';
import { MAX_BIO_LENGTH } from '@rehal/domain/schemas/tutors';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFormFieldError } from '../../../hooks/useForm';
import { getControlProps } from '../../../utils/getControlProps';
import { Field, FormTextField, SingleChoiceChips } from '../../kit';

export function AboutFields({ form }) {
  const { t } = useTranslation('teaching');
  return (
    <>
      <Field
        label={t('profile.gender')}
        hint={t('profile.genderHint')}
        error={getFormFieldError(form, 'gender')}
      >
        <SingleChoiceChips
          options={GENDERS}
          getLabel={(gender) => t(`tutors:genders.${gender}`)}
          {...getControlProps(form, 'gender')}
        />
      </Field>
      <FormTextField
        multiline
        form={form}
        name="bio"
        label={t('profile.bio')}
        hint={t('profile.bioHint')}
        lengthLimit={MAX_BIO_LENGTH}
        style={styles.bio}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bio: { minHeight: 168 },
});

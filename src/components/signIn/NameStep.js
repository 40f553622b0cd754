import { userChangesSchema } from '@rehal/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/me';
import { useForm } from '../../hooks/useForm';
import { FormTextField } from '../kit';
import { SignInStep } from './SignInStep';

export function NameStep() {
  const { t } = useTranslation('signIn');
  const updateUser = useUpdateUserMutation();
  const form = useForm({
    schema: userChangesSchema,
    initialValues: { displayName: '' },
    onSubmit: (changes) => updateUser.mutateAsync(changes),
  });

  return (
    <SignInStep
      title={t('name.title')}
      message={t('name.message')}
      form={form}
      submitLabel={t('common:continue')}
    >
      <FormTextField
        autoFocus
        form={form}
        name="displayName"
        label={t('name.label')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </SignInStep>
  );
}

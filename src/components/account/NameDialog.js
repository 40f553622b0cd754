import { userChangesSchema } from '@rehal/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/me';
import { useForm } from '../../hooks/useForm';
import { Button, Column, Dialog, FormTextField } from '../kit';

export function NameDialog({ user, onClose }) {
  const { t } = useTranslation('signIn');
  const updateUser = useUpdateUserMutation();
  const form = useForm({
    schema: userChangesSchema,
    initialValues: { displayName: user.displayName ?? '' },
    onSubmit: (changes) => updateUser.mutateAsync(changes).then(onClose),
  });
  return (
    <Dialog isOpen title={t('name.title')} message={t('account:nameHint')} onClose={onClose}>
      <FormTextField
        autoFocus
        form={form}
        name="displayName"
        label={t('name.label')}
        hint={user.role.includes('tutor') && t('teaching:profile.identityHint')}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
      <Column gap="xs">
        <Button label={t('common:save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        <Button variant="text" label={t('common:cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}

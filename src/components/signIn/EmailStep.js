import { useNavigation } from '@react-navigation/native';
import { requestCodeSchema } from '@rehal/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/auth';
import { useForm } from '../../hooks/useForm';
import { Button, FormTextField } from '../kit';
import { SignInStep } from './SignInStep';

export function EmailStep({ initialEmail, hasSessionExpired, onCodeSent }) {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const requestCode = useRequestCodeMutation();
  const form = useForm({
    schema: requestCodeSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      onCodeSent(email);
    },
  });
  const textKey = hasSessionExpired ? 'expired' : 'email';

  return (
    <SignInStep
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      form={form}
      submitLabel={t('email.submit')}
    >
      <FormTextField
        form={form}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Button
        isCompact
        variant="text"
        icon="shield-checkmark-outline"
        label={t('account:rows.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SignInStep>
  );
}

import { SIGN_IN_CODE_LIFETIME_MINUTES, verifyCodeSchema } from '@rehal/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { useForm } from '../../hooks/useForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { showToast } from '../../store/toast';
import { SPACING } from '../../theme';
import { showErrorToast } from '../../utils/errorMessages';
import { addLineBreakOpportunities } from '../../utils/lineBreaks';
import { AppText, Button, Column, FormTextField } from '../kit';
import { SignInStep } from './SignInStep';

const CODE_ERROR_CODES = ['code_incorrect', 'code_expired'];

export function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation('signIn');
  const requestCode = useRequestCodeMutation();
  const verifyCode = useVerifyCodeMutation();
  const form = useForm({
    schema: verifyCodeSchema,
    initialValues: { email, code: '' },
    async onSubmit(values, { setErrors }) {
      try {
        await verifyCode.mutateAsync(values);
      } catch (error) {
        if (!CODE_ERROR_CODES.includes(error.code)) throw error;
        setErrors({ code: { code: error.code } });
      }
    },
  });
  useHardwareBack(onChangeEmail);

  function handleResend() {
    requestCode.mutate(email, {
      onSuccess() {
        form.resetForm();
        showToast(t('code.resent'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <SignInStep
      title={t('code.title')}
      message={t('code.message')}
      form={form}
      submitLabel={t('code.submit')}
      onBack={onChangeEmail}
    >
      <AppText isCentered variant="bodyStrong" style={styles.email}>
        {addLineBreakOpportunities(email)}
      </AppText>
      <FormTextField
        autoFocus
        form={form}
        name="code"
        label={t('code.label')}
        hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
      <Column>
        <Button
          isCompact
          variant="text"
          label={t('code.resend')}
          isLoading={requestCode.isPending}
          onPress={handleResend}
        />
        <Button isCompact variant="text" label={t('code.changeAddress')} onPress={onChangeEmail} />
      </Column>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  email: { marginTop: -SPACING.sm, writingDirection: 'ltr' },
  code: {
    fontSize: 26,
    fontWeight: '700',
    letterSpacing: 8,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});

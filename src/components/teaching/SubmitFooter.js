import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../kit';

/** Also says that the form has errors, because the invalid field can be out of view. */
export function SubmitFooter({ form, label, onSubmit = form.submitForm }) {
  const { t } = useTranslation();
  return (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <AppText isCentered variant="caption" color="danger">
          {t('errors:invalid_input')}
        </AppText>
      )}
      <Button label={label ?? t('save')} isLoading={form.isSubmitting} onPress={onSubmit} />
    </>
  );
}

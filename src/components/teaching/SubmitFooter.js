import { useTranslation } from 'react-i18next';
import { Button } from '../kit';
import { InvalidFormHint } from '../tutors/InvalidFormHint';

export function SubmitFooter({ form, label, onSubmit = form.submitForm }) {
  const { t } = useTranslation();
  return (
    <>
      <InvalidFormHint form={form} />
      <Button label={label ?? t('save')} isLoading={form.isSubmitting} onPress={onSubmit} />
    </>
  );
}

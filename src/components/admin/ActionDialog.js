import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Dialog, Notice } from '../kit';

/** `dialog` is the result of `useActionDialog`, and `children` are the fields of its form. */
export function ActionDialog({ dialog, title, message, confirmLabel, isDestructive, children }) {
  const { t } = useTranslation();
  const { form, isOpen, error, closeDialog } = dialog;
  return (
    <Dialog title={title} message={message} isOpen={isOpen} onClose={closeDialog}>
      {children}
      {error && <Notice tone="danger" icon="alert-circle" message={getErrorMessage(error)} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button variant="text" label={t('cancel')} onPress={closeDialog} />
    </Dialog>
  );
}

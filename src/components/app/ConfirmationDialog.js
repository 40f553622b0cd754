import { useTranslation } from 'react-i18next';
import { answerConfirmation, useConfirmationStore } from '../../store/confirmation';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Column } from '../Layout';

export function ConfirmationDialog() {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  const isOpen = useConfirmationStore((state) => state.isOpen);
  if (!request) return null;

  const handleCancel = () => answerConfirmation(false);
  return (
    <Dialog isOpen={isOpen} title={request.title} message={request.message} onClose={handleCancel}>
      <Column gap="xs">
        <Button
          variant={request.isDestructive ? 'danger' : 'primary'}
          label={request.confirmLabel}
          onPress={() => answerConfirmation(true)}
        />
        <Button variant="text" label={request.cancelLabel ?? t('cancel')} onPress={handleCancel} />
      </Column>
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../store/confirmation';
import { showErrorToast } from '../../../utils/errorMessages';
import { IconButton } from '../../kit';

export function DeleteRecordingButton({ mutation, message, onDeleted }) {
  const { t } = useTranslation('homework');

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: message ?? t('deletion.message'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(undefined, { onSuccess: onDeleted, onError: showErrorToast });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('deletion.action')}
      isDisabled={mutation.isPending}
      onPress={handlePress}
    />
  );
}

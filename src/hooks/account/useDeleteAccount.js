import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';
import { useLeaveAccount } from './useLeaveAccount';

/** Deletes only while the lessons and amounts of `previewQuery` are still the ones on screen. */
export function useDeleteAccount(previewQuery) {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const leaveAccount = useLeaveAccount();
  const { mutate, isPending } = useMutation({
    async mutationFn(shownPreview) {
      // React Query keeps the same object when a result has not changed.
      const { data: preview } = await previewQuery.refetch({ throwOnError: true });
      if (preview !== shownPreview) return showToast(t('deletion.changed'));
      await api.delete('/me');
      return leaveAccount(t('deletion.done'));
    },
    onError: showErrorToast,
  });

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(previewQuery.data);
  }

  return { requestDeletion, isDeleting: isPending };
}

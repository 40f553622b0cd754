import { useTranslation } from 'react-i18next';
import { useBlockMutation, useUnblockMutation } from '../../api/blocks';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';

export function useBlockActions({ id, name }) {
  const { t } = useTranslation('messages');
  const block = useBlockMutation(id);
  const unblock = useUnblockMutation(id);

  async function blockPerson() {
    const isConfirmed = await requestConfirmation({
      title: t('block.question', { name }),
      message: t('block.consequences'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await block.mutateAsync().then(() => showToast(t('block.done', { name })), showErrorToast);
  }

  function unblockPerson() {
    return unblock.mutateAsync().then(() => showToast(t('block.undone', { name })), showErrorToast);
  }

  return { blockPerson, unblockPerson, isUnblocking: unblock.isPending };
}

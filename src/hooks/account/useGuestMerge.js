import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/confirmation';
import { moveGuestEntries, useGuestMergeStore } from '../../store/guestData';
import { readStoredEntries } from '../../store/records';
import { GUEST_SCOPE } from '../../store/storage';
import { showToast } from '../../store/toast';
import { useIsSignedIn, useUser } from '../useSession';

export function useGuestMerge() {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  const { data: guestEntries = [], refetch } = useQuery({
    queryKey: ['guestEntries', useUser()?.id],
    queryFn: () => readStoredEntries(GUEST_SCOPE),
    enabled: isSignedIn,
    staleTime: Infinity,
  });

  async function offerMerge() {
    useGuestMergeStore.setState({ hasAsked: true });
    const isConfirmed = await requestConfirmation({
      title: t('merge.title'),
      message: t('merge.message'),
      confirmLabel: t('merge.confirm'),
      cancelLabel: t('merge.decline'),
    });
    if (isConfirmed && (await moveGuestEntries(guestEntries))) {
      showToast(t('merge.done'));
      await refetch();
    }
  }

  return { canMerge: isSignedIn && guestEntries.length > 0, offerMerge };
}

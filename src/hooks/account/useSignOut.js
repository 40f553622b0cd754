import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/confirmation';
import { useHomeworkStore } from '../../store/homework';
import { useReportDraftCount } from '../../store/reportDrafts';
import { useWriteQueueStore } from '../../store/writeQueue';
import { showErrorToast } from '../../utils/errorMessages';
import { useLeaveAccount } from './useLeaveAccount';
import { useSyncStatus } from './useSyncStatus';

/** Returns the function that asks for confirmation and then signs out. */
export function useSignOut() {
  const { t } = useTranslation('account');
  const leaveAccount = useLeaveAccount();
  const { waitingCount, rejectedCount } = useSyncStatus();
  const rejectedUploadCount = useWriteQueueStore((state) => state.rejectedUploads.length);
  const reportDraftCount = useReportDraftCount();
  const recordingDraftCount = useHomeworkStore((state) => state.recordingDrafts.length);
  const count =
    waitingCount + rejectedCount + rejectedUploadCount + reportDraftCount + recordingDraftCount;
  const question = {
    title: t('signOut.title'),
    message: t('signOut.message'),
    confirmLabel: t('signOut.action'),
  };
  const warning = {
    title: t('signOut.unsyncedTitle', { count }),
    message: t('signOut.unsyncedMessage'),
    confirmLabel: t('signOut.discard'),
    cancelLabel: t('signOut.stay'),
    isDestructive: true,
  };

  return async () => {
    if (await requestConfirmation(count > 0 ? warning : question)) {
      await leaveAccount(t('signOut.done')).catch(showErrorToast);
    }
  };
}

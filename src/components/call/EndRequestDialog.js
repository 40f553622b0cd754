import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useInvalidatingMutation } from '../../api/useInvalidatingMutation';
import { useConfirmationStore } from '../../store/confirmation';
import { showErrorToast } from '../../utils/errorMessages';
import { Button, Dialog } from '../kit';

/** Asks the student whether the tutor may end the lesson early. */
export function EndRequestDialog({ call, lesson }) {
  const { t } = useTranslation('call');
  // Without the server it could be neither answered nor dismissed.
  const isRequested = useStore(
    call.store,
    (state) => state.isEndRequested && state.isSignallingConnected,
  );
  // iOS presents one modal at a time, and never shows a second one that was requested meanwhile.
  const isConfirming = useConfirmationStore((state) => state.isOpen);
  const { mutate, isPending } = useInvalidatingMutation(['lessons'], (api, isAgreed) =>
    api.post(`/lessons/${lesson.id}/end-response`, { isAgreed }),
  );
  const sendAnswer = (isAgreed) => mutate(isAgreed, { onError: showErrorToast });
  return (
    <Dialog
      title={t('end.earlyTitle')}
      message={t('end.requestMessage', { name: lesson.tutor.displayName })}
      isOpen={isRequested && !isConfirming}
      onClose={() => sendAnswer(false)}
    >
      <Button label={t('end.agree')} isDisabled={isPending} onPress={() => sendAnswer(true)} />
      <Button
        variant="outline"
        label={t('end.decline')}
        isDisabled={isPending}
        onPress={() => sendAnswer(false)}
      />
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useInvalidatingMutation } from '../../api/useInvalidatingMutation';
import { showErrorToast } from '../../utils/errorMessages';
import { Button, Dialog } from '../kit';

/** Asks the student whether the tutor may end the lesson early. */
export function EndRequestDialog({ call, lesson }) {
  const { t } = useTranslation('call');
  // Without the server it could be neither answered nor dismissed.
  const isOpen = useStore(
    call.store,
    (state) => state.isEndRequested && state.isSignallingConnected,
  );
  const { mutate, isPending } = useInvalidatingMutation(['lessons'], (api, isAgreed) =>
    api.post(`/lessons/${lesson.id}/end-response`, { isAgreed }),
  );
  const sendAnswer = (isAgreed) => mutate(isAgreed, { onError: showErrorToast });
  return (
    <Dialog
      title={t('end.earlyTitle')}
      message={t('end.requestMessage', { name: lesson.tutor.displayName })}
      isOpen={isOpen}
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

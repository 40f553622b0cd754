import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '../../store/toast';

/** Tells the tutor that a request to end early is waiting, and when it is declined. */
export function useEndRequestToasts(call) {
  const { t } = useTranslation('call');
  useEffect(
    () =>
      call.store.subscribe(({ isEndRequested, phase }, previousState) => {
        if (isEndRequested === previousState.isEndRequested) return;
        if (phase === 'active') showToast(t(isEndRequested ? 'end.waiting' : 'end.declined'));
        else hideToast();
      }),
    [call, t],
  );
}

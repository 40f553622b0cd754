import { FREE_CANCELLATION_HOURS, isCancellationFree } from '@rehal/domain/marketplace/lessons';
import { calculateRefundAmount } from '@rehal/domain/marketplace/payments';
import { useTranslation } from 'react-i18next';
import { useCancelLessonMutation } from '../../api/lessons';
import { requestConfirmation } from '../../store/confirmation';
import { getServerNowMs } from '../../store/serverClock';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';
import { useFormatters } from '../useFormatters';

/** Returns the key of the text that says what cancelling now would cost. */
function getCancellationTerms(lesson) {
  const nowMs = getServerNowMs();
  if (lesson.state === 'pending_payment')
    return lesson.bookingLessonCount > 1 ? 'unpaidWeeks' : 'unpaid';
  if (lesson.role === 'tutor') return lesson.priceMinor > 0 ? 'tutorRefund' : 'free';
  if (lesson.isTrial && !isCancellationFree(lesson, nowMs)) return 'lateTrial';
  if (lesson.priceMinor === 0) return 'free';
  return calculateRefundAmount(lesson, lesson.role, nowMs) > 0 ? 'refund' : 'noRefund';
}

/** `cancelLesson()` shows the refund, and cancels once the user agrees to it. */
export function useCancelLesson(lesson) {
  const { t } = useTranslation('lessons');
  const { formatMoney } = useFormatters();
  const cancellation = useCancelLessonMutation(lesson.id);

  async function confirmTerms() {
    const terms = getCancellationTerms(lesson);
    const amount = formatMoney(lesson.priceMinor, lesson.currency);
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title'),
      message: t(`cancel.terms.${terms}`, { amount, hours: FREE_CANCELLATION_HOURS }),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    // The free-cancellation deadline can pass while the dialog is open.
    return isConfirmed && (terms === getCancellationTerms(lesson) || confirmTerms());
  }

  async function cancelLesson() {
    if (!(await confirmTerms())) return;
    const expectedTerms = {
      expectedState: lesson.state,
      expectedRefundMinor: calculateRefundAmount(lesson, lesson.role, getServerNowMs()),
    };
    await cancellation
      .mutateAsync(expectedTerms)
      .then(() => showToast(t('cancel.done')), showErrorToast);
  }

  return { cancelLesson, isCancelling: cancellation.isPending };
}

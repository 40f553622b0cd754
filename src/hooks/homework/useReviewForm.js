import { MAX_REPLY_DURATION_MS } from '@rehal/domain/homework/assignments';
import { reviewSchema } from '@rehal/domain/schemas/homework';
import { useReviewMutation } from '../../api/recordings';
import { useRecorder } from '../tajweed/useRecorder';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm } from '../useForm';

/** The tutor's verdict and reply. Both the text and the voice stay when sending fails. */
export function useReviewForm(recordingId) {
  const recorder = useRecorder({ maxDurationMs: MAX_REPLY_DURATION_MS });
  const { mutateAsync: sendReview, isSuccess: isSent } = useReviewMutation(recordingId);
  const form = useForm({
    schema: reviewSchema,
    initialValues: { verdict: null, replyText: '' },
    onSubmit: (values) => sendReview({ ...values, voice: recorder.recording }),
  });
  const hasVoice = recorder.recording !== null || recorder.status === 'recording';
  useDiscardGuard(!isSent && (hasVoice || form.values.replyText !== ''));
  return { form, recorder, isSent };
}

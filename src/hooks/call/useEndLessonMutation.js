import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';
import { useLessonLabels } from '../lessons/useLessonLabels';
import { useFormatters } from '../useFormatters';

/** Tells the tutor what ending now would mean, then ends the lesson or asks the student. */
export function useEndLessonMutation(call, lesson) {
  const { t } = useTranslation('call');
  const { api } = useServices();
  const { formatTime } = useFormatters();
  const { name } = useLessonLabels().getOtherPerson(lesson);
  const lessonPath = `/lessons/${lesson.id}`;

  async function askStudent() {
    const isConfirmed = await requestConfirmation({
      title: t('end.earlyTitle'),
      message: t('end.earlyMessage', { name }),
      confirmLabel: t('end.ask'),
    });
    if (isConfirmed) await api.post(`${lessonPath}/end-request`);
  }

  async function confirmEnd(outcome) {
    const isConfirmed = await requestConfirmation({
      title: t('end.title'),
      message: t(`end.outcomes.${outcome}`),
      confirmLabel: t('end.action'),
      isDestructive: true,
    });
    if (isConfirmed) await api.post(`${lessonPath}/end`);
  }

  async function endLesson() {
    const { outcome, canEnd, halfwayAt } = await api.get(`${lessonPath}/end-options`);
    if (outcome !== 'attended' && call.store.getState().isPeerPresent) await askStudent();
    else if (canEnd) await confirmEnd(outcome);
    else showToast(t('end.tooEarly', { name, time: formatTime(halfwayAt) }));
  }

  return useMutation({ mutationFn: endLesson, onError: showErrorToast });
}

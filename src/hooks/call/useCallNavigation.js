import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { PAST_STATES } from '@rehal/domain/marketplace/lessons';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/confirmation';

/** Confirms before leaving an active call, and moves on once the lesson is over. */
export function useCallNavigation(phase, { id: lessonId, role, state, outcome }) {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isActive = phase === 'active';
  const isOver = !isActive && PAST_STATES.includes(state);

  usePreventRemove(isActive, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      cancelLabel: t('leave.stay'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // However the call closes, the lesson's state has changed since it was fetched.
  useEffect(() => {
    if (!isActive) return undefined;
    return () => queryClient.invalidateQueries({ queryKey: ['lessons'] });
  }, [isActive, queryClient]);

  useEffect(() => {
    if (!isOver) return;
    if (role === 'tutor' && outcome === 'attended')
      navigation.replace('LessonReportEditor', { lessonId });
    else navigation.popTo('LessonDetail', { lessonId });
  }, [isOver, role, outcome, lessonId, navigation]);
}

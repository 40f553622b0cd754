import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getErrorMessage } from '../../utils/errorMessages';
import { EmptyState, Header, Screen } from '../kit';

/** Explains why the call closed, and offers the next step. */
export function ClosedCall({ call, lesson, onJoin }) {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const { phase, error } = useStore(call.store);
  const rejoin = { actionLabel: t('closed.rejoin'), onAction: onJoin };
  const statesByPhase = {
    lost: {
      ...rejoin,
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: t('closed.lost'),
      message: t('closed.lostHint'),
    },
    replaced: { ...rejoin, icon: 'phone-portrait-outline', title: t('closed.replaced') },
    refused: {
      ...rejoin,
      icon: 'time-outline',
      tone: 'warning',
      title: error && getErrorMessage(error),
      actionLabel: t('common:tryAgain'),
    },
    ended: {
      icon: 'checkmark-circle-outline',
      title: t('errors.lesson_ended'),
      actionLabel: t('lessons:viewLesson'),
      onAction: () => navigation.popTo('LessonDetail', { lessonId: lesson.id }),
    },
  };
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState {...statesByPhase[phase]} />
    </Screen>
  );
}

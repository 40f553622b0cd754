import { useNavigation } from '@react-navigation/native';
import { findNearestSlot } from '@rehal/domain/marketplace/slotCalendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLessonQuery,
  useLessonSlotsQuery,
  useRescheduleLessonMutation,
} from '../../api/lessons';
import { Header, Notice, QueryScreen, QueryView, Screen } from '../../components/kit';
import { CancellationPolicy } from '../../components/lessons/CancellationPolicy';
import { SlotFooter } from '../../components/tutors/SlotFooter';
import { SlotPicker } from '../../components/tutors/SlotPicker';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toast';
import { showErrorToast } from '../../utils/errorMessages';

function RescheduleForm({ lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { formatDateTime, getOtherPerson } = useLessonLabels();
  const slotsQuery = useLessonSlotsQuery(lesson.id);
  const reschedule = useRescheduleLessonMutation(lesson.id);
  const [preferredStartAt, setPreferredStartAt] = useState(lesson.startAt);
  const slots = slotsQuery.data?.slots ?? [];
  const startAt = findNearestSlot(slots, preferredStartAt);
  const tutor = getOtherPerson(lesson);

  function handleSuccess() {
    haptics.signalSuccess();
    showToast(t('reschedule.done', { time: formatDateTime(startAt) }));
    navigation.goBack();
  }

  const footer = startAt && (
    <>
      {lesson.priceMinor > 0 && <CancellationPolicy lesson={{ ...lesson, startAt }} />}
      <SlotFooter
        startAt={startAt}
        tutor={tutor}
        label={t('reschedule.submit')}
        isDisabled={startAt === lesson.startAt}
        isLoading={reschedule.isPending}
        onPress={() =>
          reschedule.mutate(startAt, { onSuccess: handleSuccess, onError: showErrorToast })
        }
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('reschedule.title')} />}
      footer={footer}
      onRefresh={slotsQuery.refetch}
    >
      <Notice
        icon="calendar-outline"
        title={t('reschedule.current', { time: formatDateTime(lesson.startAt) })}
        message={t('reschedule.hint')}
      />
      <QueryView query={slotsQuery}>
        {() => (
          <SlotPicker
            slots={slots}
            tutor={tutor}
            value={startAt}
            preferredStartAt={preferredStartAt}
            onChange={setPreferredStartAt}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function RescheduleScreen({ route }) {
  const { t } = useTranslation('lessons');
  return (
    <QueryScreen query={useLessonQuery(route.params.lessonId)} title={t('reschedule.title')}>
      {(lesson) => <RescheduleForm lesson={lesson} />}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { JOIN_LEAD_MINUTES } from '@rehal/domain/marketplace/lessons';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToCalendar } from '../../hooks/lessons/useAddToCalendar';
import { useServices } from '../../services/ServicesContext';
import { Button, Header, ListCard, ListRow, Screen } from '../kit';
import { BookingStatusHeading } from './BookingStatusHeading';
import { LessonRow } from './LessonRow';
import { ReminderPrompt } from './ReminderPrompt';

export function BookingConfirmation({ booking: { id, lessons } }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const addToCalendar = useAddToCalendar(`/bookings/${id}`);
  const [{ tutorId, endAt }] = lessons;

  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  // A family usually books its children one after another.
  const bookFollowingSlot = () => navigation.popTo('TutorDetail', { tutorId, startAt: endAt });
  const footer = (
    <>
      <Button
        label={t('common:done')}
        onPress={() => navigation.popTo('Home', { screen: 'Learn' })}
      />
      <Button
        isCompact
        variant="text"
        label={t('confirmation.bookAnother')}
        onPress={bookFollowingSlot}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <BookingStatusHeading
        icon="checkmark"
        title={t('confirmation.title', { count: lessons.length })}
        message={t('confirmation.message', { minutes: JOIN_LEAD_MINUTES })}
      />
      <ReminderPrompt />
      <ListCard>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
        <ListRow icon="calendar-outline" title={t('addToCalendar')} onPress={addToCalendar} />
      </ListCard>
    </Screen>
  );
}

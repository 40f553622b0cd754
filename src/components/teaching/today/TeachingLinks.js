import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../kit';

export function TeachingLinks({ dashboard: { tutor, upcomingLessonCount } }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={t('lessons:list.titles.tutor')}
        subtitle={t('today.upcomingCount', { count: upcomingLessonCount })}
        onPress={() => navigate('MyLessons', { role: 'tutor' })}
      />
      <ListRow
        icon="time-outline"
        title={t('availability.title')}
        subtitle={t('availability.hint')}
        onPress={() => navigate('Availability')}
      />
      <ListRow
        icon="person-outline"
        title={t('profile.title')}
        subtitle={t('profile.hint')}
        onPress={() => navigate('TutorProfileEditor')}
      />
      <ListRow
        icon="eye-outline"
        title={t('today.publicProfile')}
        onPress={() => navigate('TutorDetail', { tutorId: tutor.id })}
      />
      {tutor.ratingCount > 0 && (
        <ListRow
          icon="star-outline"
          tone="accent"
          title={t('today.reviews')}
          subtitle={t('tutors:profile.ratingCount', { count: tutor.ratingCount })}
          onPress={() => navigate('TutorReviews', { tutorId: tutor.id })}
        />
      )}
    </ListCard>
  );
}

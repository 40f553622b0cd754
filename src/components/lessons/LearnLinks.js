import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsTutor } from '../../hooks/lessons/useIsTutor';
import { useLessonOverview } from '../../hooks/lessons/useLessonOverview';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useIsSignedIn } from '../../hooks/useSession';
import { setPrefersTeaching } from '../../store/learnTab';
import { Button, ListCard, ListRow } from '../kit';

// Without a next lesson, the hero has this action.
function FindTutorButton() {
  const { t } = useTranslation('tutors');
  const { navigate } = useNavigation();
  const { upcomingQuery, confirmedLessons } = useLessonOverview();
  if (upcomingQuery.data && confirmedLessons.length === 0) return null;
  return (
    <Button
      variant="outline"
      icon="search-outline"
      label={t('findTutor')}
      onPress={() => navigate('TutorBrowse')}
    />
  );
}

export function LearnLinks() {
  const { t } = useTranslation('lessons');
  const { navigate } = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isTutor = useIsTutor();
  const { learnerId } = useSelectedLearner();
  return (
    <>
      {isSignedIn && <FindTutorButton />}
      <ListCard>
        {!isSignedIn && (
          <ListRow
            icon="person-outline"
            title={t('common:signIn')}
            subtitle={t('home.signInHint')}
            onPress={() => navigate('SignIn')}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="calendar-outline"
            title={t('list.titles.student')}
            onPress={() => navigate('MyLessons')}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="trending-up"
            title={t('home.progress')}
            onPress={() => navigate('Progress', { learnerId })}
          />
        )}
        {isTutor ? (
          <ListRow
            icon="swap-horizontal"
            tone="accent"
            title={t('home.switchToTeaching')}
            onPress={() => setPrefersTeaching(true)}
          />
        ) : (
          <ListRow
            icon="ribbon-outline"
            tone="accent"
            title={t('home.becomeTutor')}
            subtitle={t('home.becomeTutorHint')}
            onPress={() => navigate('BecomeTutor')}
          />
        )}
      </ListCard>
    </>
  );
}

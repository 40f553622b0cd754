import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsSignedIn, useUser } from '../../hooks/useSession';
import { AdminCard } from '../admin/AdminCard';
import { HifzTile } from '../hifz/HifzTile';
import { AdaptiveColumn, AdaptiveRow, Section } from '../kit';
import { TajweedProgressTile } from '../tajweed/TajweedProgressTile';
import { GuestWelcome } from './GuestWelcome';
import { LearnerSwitcher } from './LearnerSwitcher';
import { LearnLinks } from './LearnLinks';
import { LessonOverview } from './LessonOverview';

/** The sections of the Learn tab, for a student or a guest. */
export function LearnHome() {
  const { t } = useTranslation('lessons');
  const user = useUser();
  const isSignedIn = useIsSignedIn();
  return (
    <>
      <AdminCard />
      {user && <LearnerSwitcher />}
      {isSignedIn ? <LessonOverview /> : <GuestWelcome />}
      <Section title={t(isSignedIn ? 'home.keepGoing' : 'home.selfStudy')}>
        <AdaptiveRow gap="md" style={styles.tiles}>
          <AdaptiveColumn>
            <TajweedProgressTile />
          </AdaptiveColumn>
          <AdaptiveColumn>
            <HifzTile />
          </AdaptiveColumn>
        </AdaptiveRow>
      </Section>
      <LearnLinks />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});

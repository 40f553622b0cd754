import { useTranslation } from 'react-i18next';
import { IconButton, Screen, TabHeader } from '../../components/kit';
import { LearnHome } from '../../components/lessons/LearnHome';
import { MessagesButton } from '../../components/messages/MessagesButton';
import { TeachingHome } from '../../components/teaching/TeachingHome';
import { useIsTutor } from '../../hooks/lessons/useIsTutor';
import { useRefreshActiveQueries } from '../../hooks/useRefreshActiveQueries';
import { useIsSignedIn } from '../../hooks/useSession';
import { setPrefersTeaching, useLearnTabStore } from '../../store/learnTab';

export function LearnScreen({ navigation }) {
  const { t } = useTranslation('lessons');
  const isSignedIn = useIsSignedIn();
  const isTutor = useIsTutor();
  const isTeaching = useLearnTabStore((state) => state.prefersTeaching) && isTutor;
  const header = (
    <TabHeader title={t(isTeaching ? 'home.teaching' : 'common:tabs.Learn')}>
      {isTutor && (
        <IconButton
          icon="swap-horizontal"
          label={t(isTeaching ? 'home.switchToLearning' : 'home.switchToTeaching')}
          onPress={() => setPrefersTeaching(!isTeaching)}
        />
      )}
      {isSignedIn && <MessagesButton />}
      <IconButton
        icon="settings-outline"
        label={t('common:settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={!isTeaching} onRefresh={useRefreshActiveQueries()}>
      {isTeaching ? <TeachingHome /> : <LearnHome />}
    </Screen>
  );
}

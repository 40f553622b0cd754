import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/account/AccountCard';
import { ExportRow } from '../../components/account/ExportRow';
import { LeaveAccountCard } from '../../components/account/LeaveAccountCard';
import { PreferenceSections } from '../../components/account/PreferenceSections';
import { ProfileSection } from '../../components/account/ProfileSection';
import { RouteRow } from '../../components/account/RouteRow';
import { SyncCard } from '../../components/account/SyncCard';
import { Header, ListCard, Screen, Section } from '../../components/kit';
import { useUser } from '../../hooks/useSession';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const user = useUser();
  return (
    <Screen header={<Header title={t('common:settings')} />}>
      <AccountCard />
      {user && <SyncCard />}
      {user && <ProfileSection user={user} />}
      <PreferenceSections />
      <Section title={t('sections.about')}>
        <ListCard>
          <RouteRow name="privacy" routeName="Privacy" icon="shield-checkmark-outline" />
          <ExportRow />
          <RouteRow name="credits" routeName="Credits" icon="ribbon-outline" tone="accent" />
        </ListCard>
      </Section>
      {user && <LeaveAccountCard />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUser } from '../../hooks/useSession';
import { isolateText } from '../../utils/joinDetails';
import { addLineBreakOpportunities } from '../../utils/lineBreaks';
import { AppText, Avatar, Button, Column, HeroCard, Row } from '../kit';

function GuestCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <HeroCard>
      <Column gap="xs">
        <AppText variant="header" color="onHero">
          {t('guestTitle')}
        </AppText>
        <AppText color="onHeroMuted">{t('signIn:email.message')}</AppText>
      </Column>
      <Button
        variant="gold"
        label={t('common:signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </HeroCard>
  );
}

export function AccountCard() {
  const user = useUser();
  const hasLargeText = useHasLargeText();
  if (!user) return <GuestCard />;
  return (
    <HeroCard>
      <Row gap="md">
        {!hasLargeText && <Avatar size="large" name={user.displayName ?? user.email} />}
        <Column isFlexible>
          {user.displayName && (
            <AppText variant="header" color="onHero">
              {isolateText(user.displayName)}
            </AppText>
          )}
          <AppText variant={hasLargeText ? 'caption' : 'body'} color="onHeroMuted">
            {isolateText(addLineBreakOpportunities(user.email))}
          </AppText>
        </Column>
      </Row>
    </HeroCard>
  );
}

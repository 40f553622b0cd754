import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, Button, Column, HeroCard, Logo, Row } from '../kit';

const LOGO_SIZE = 64;

export function FindTutorHero({ title }) {
  const { t } = useTranslation('lessons');
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  return (
    <HeroCard>
      <Row gap="lg">
        <Column isFlexible gap="xs">
          <AppText role="heading" variant="title" color="onHero">
            {title}
          </AppText>
          <AppText color="onHeroMuted">{t('welcome.message')}</AppText>
        </Column>
        {!hasLargeText && <Logo size={LOGO_SIZE} />}
      </Row>
      <Button
        variant="gold"
        icon="search"
        label={t('tutors:findTutor')}
        onPress={() => navigation.navigate('TutorBrowse')}
      />
    </HeroCard>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { Button, Dialog, HeroCard, Icon } from '../kit';
import { SurahName } from '../quran/SurahName';

const NAME_FONT_SIZE = 30;

/** Renders nothing until there is a `surah`. */
export function MilestoneDialog({ surah, isOpen, onClose }) {
  const { t } = useTranslation('hifz');
  const { getSurahName } = useVerseLabels();
  if (!surah) return null;
  return (
    <Dialog
      title={t('milestones.awardTitle', { surah: getSurahName(surah) })}
      message={t('milestones.awardMessage')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <HeroCard style={styles.award}>
        <Icon name="ribbon" size="huge" color="gold" />
        <SurahName isTitle surah={surah} fontSize={NAME_FONT_SIZE} color="onHero" />
      </HeroCard>
      <Button label={t('common:continue')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  award: { alignItems: 'center', gap: 0 },
});

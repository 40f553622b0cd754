import { SURAH_COUNT } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  EmptyState,
  Header,
  HeroCard,
  Icon,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Screen,
} from '../../components/kit';
import { SurahName } from '../../components/quran/SurahName';
import { useMilestones } from '../../hooks/hifz/useHifzRecords';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useFormatters } from '../../hooks/useFormatters';
import { useVerseLabels } from '../../hooks/useVerseLabels';

const NAME_FONT_SIZE = 20;

function MilestoneHero({ count }) {
  const { t } = useTranslation('hifz');
  return (
    <HeroCard>
      <Row gap="md">
        <Icon name="ribbon" size="huge" color="gold" />
        <Column isFlexible>
          <AppText variant="title" color="onHero">
            {t('milestones.count', { count })}
          </AppText>
          <AppText color="onHeroMuted">
            {t('countOfTotal', { number: count, total: SURAH_COUNT })}
          </AppText>
        </Column>
      </Row>
      <ProgressBar
        label={t('progress')}
        fraction={count / SURAH_COUNT}
        color="gold"
        trackColor="heroTrack"
      />
    </HeroCard>
  );
}

export function HifzMilestonesScreen({ navigation }) {
  const { t } = useTranslation('hifz');
  const { formatDate } = useFormatters();
  const { getSurahName } = useVerseLabels();
  const { label } = useSelectedLearner();
  const milestones = useMilestones();
  return (
    <Screen header={<Header title={t('milestones.title')} subtitle={label} />}>
      {milestones.length === 0 ? (
        <EmptyState
          icon="ribbon-outline"
          tone="accent"
          title={t('milestones.emptyTitle')}
          message={t('milestones.emptyMessage')}
        />
      ) : (
        <>
          <MilestoneHero count={milestones.length} />
          <ListCard>
            {milestones.map(({ surah, achievedAt }) => (
              <ListRow
                key={surah}
                icon="ribbon-outline"
                tone="accent"
                title={getSurahName(surah)}
                subtitle={formatDate(achievedAt, 'full')}
                trailing={<SurahName aria-hidden surah={surah} fontSize={NAME_FONT_SIZE} />}
                onPress={() => navigation.navigate('HifzSurah', { surah })}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

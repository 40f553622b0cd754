import { hasProgress } from '@rehal/domain/shelf/progress';
import { useTranslation } from 'react-i18next';
import { usePositionRecords } from '../../hooks/shelf/useReadingPositions';
import { AppText, Column, HeroCard, ProgressBar } from '../kit';
import { UntranslatedNotice } from './ShelfNotices';

export function CollectionSummary({ collectionId, articles }) {
  const { t } = useTranslation('shelf');
  const articleIds = articles.filter(hasProgress).map(({ id }) => id);
  const finishedCount = usePositionRecords().filter(
    ({ key, value }) => value.isFinished && articleIds.includes(key),
  ).length;
  return (
    <Column gap="md">
      <HeroCard>
        <AppText color="onHero">{t(`collections.${collectionId}.description`)}</AppText>
        <Column gap="sm">
          <AppText variant="captionStrong" color="gold">
            {t('finishedCount', { finishedCount, articleCount: articleIds.length })}
          </AppText>
          <ProgressBar
            label={t('readingProgress')}
            fraction={finishedCount / articleIds.length}
            color="gold"
            trackColor="heroTrack"
          />
        </Column>
      </HeroCard>
      <UntranslatedNotice articles={articles} />
    </Column>
  );
}

import { getIllustrationId } from '@rehal/domain/shelf/articles';
import { getReadFraction, hasProgress } from '@rehal/domain/shelf/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReadingPosition } from '../../hooks/shelf/useReadingPositions';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme';
import { AppText, Badge, Card, Column, ProgressBar, Row } from '../kit';
import { ContentText } from '../quran/ContentText';
import { Illustration } from './Illustration';

function ReadingStatus({ article }) {
  const { t } = useTranslation('shelf');
  const position = useReadingPosition(article.id);
  const fraction = getReadFraction(article, position);
  return (
    <Row>
      <AppText variant="captionStrong" color="accentText">
        {t('readingTime', { count: article.readingMinutes })}
      </AppText>
      {position?.isFinished && <Badge tone="primary" icon="checkmark" label={t('finished')} />}
      {fraction > 0 && (
        <ProgressBar label={t('readingProgress')} fraction={fraction} style={styles.progress} />
      )}
    </Row>
  );
}

/** `description` replaces the article's summary. */
export function ArticleCard({ article, description = article.summary, onPress }) {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card} onPress={onPress}>
      {!hasLargeText && (
        <Illustration illustrationId={getIllustrationId(article.id)} style={styles.cover} />
      )}
      <Column isFlexible gap="xs">
        <ContentText language={article.language} style={TYPOGRAPHY.bodyStrong}>
          {article.title}
        </ContentText>
        <ContentText language={article.language} color="mutedText" style={TYPOGRAPHY.caption}>
          {description}
        </ContentText>
        {hasProgress(article) && <ReadingStatus article={article} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  cover: { width: 84, aspectRatio: 1, borderRadius: RADIUS.small },
  progress: { flex: 1 },
});

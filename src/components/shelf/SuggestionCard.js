import { useNavigation } from '@react-navigation/native';
import { getReadFraction, suggestArticle } from '@rehal/domain/shelf/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePositionRecords } from '../../hooks/shelf/useReadingPositions';
import { SPACING } from '../../theme';
import { AppText, Card, Column, Icon, IconTile, ProgressBar, Row } from '../kit';

/** Leads to the article that was left unfinished, or else to an unread one. */
export function SuggestionCard({ articles }) {
  const { t } = useTranslation('shelf');
  const navigation = useNavigation();
  const suggestion = suggestArticle(articles, usePositionRecords());
  if (!suggestion) return null;

  const { reason, article, position } = suggestion;
  return (
    <Card onPress={() => navigation.navigate('Article', { articleId: article.id })}>
      <Row gap="md">
        <IconTile icon={position ? 'bookmark' : 'book'} />
        <Column isFlexible>
          <AppText variant="caption" color="mutedText">
            {t(`suggestion.${reason}`)}
          </AppText>
          <AppText variant="bodyStrong">{article.title}</AppText>
          {position && (
            <ProgressBar
              label={t('readingProgress')}
              fraction={getReadFraction(article, position)}
              style={styles.progress}
            />
          )}
        </Column>
        {!position && <Icon name="chevron-forward" color="mutedText" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import { listFollowingArticles } from '@rehal/domain/shelf/articles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useArticlesQuery } from '../../data/shelf';
import { useArticle } from '../../hooks/shelf/useArticle';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { SPACING } from '../../theme';
import { Chip, ChipGroup, Column, DiamondDivider, Section } from '../kit';
import { ArticleCard } from './ArticleCard';
import { BookTitles } from './BookTitles';
import { AuthorshipNotice } from './ShelfNotices';

function Sources({ passages, bookTitles }) {
  const { t } = useTranslation('shelf');
  const navigation = useNavigation();
  const { formatVerseRange } = useVerseLabels();
  if (passages.length === 0 && bookTitles.length === 0) return null;
  return (
    <Section title={t('article.sources')}>
      <ChipGroup>
        {passages.map((range) => (
          <Chip
            key={range.firstVerseKey}
            label={formatVerseRange(range)}
            onPress={() => navigation.navigate('Reader', { verseKey: range.firstVerseKey })}
          />
        ))}
      </ChipGroup>
      {bookTitles.length > 0 && <BookTitles titles={bookTitles} />}
    </Section>
  );
}

export function ArticleEnding() {
  const { t } = useTranslation('shelf');
  const navigation = useNavigation();
  const article = useArticle();
  const { data: articles = [] } = useArticlesQuery();
  const [nextArticle] = listFollowingArticles(articles, article);
  return (
    <Column gap="lg" style={styles.ending}>
      <DiamondDivider />
      {nextArticle && (
        <Section title={t('suggestion.next')}>
          <ArticleCard
            article={nextArticle}
            onPress={() => navigation.replace('Article', { articleId: nextArticle.id })}
          />
        </Section>
      )}
      <Sources passages={article.passages} bookTitles={article.bookTitles} />
      <AuthorshipNotice />
    </Column>
  );
}

const styles = StyleSheet.create({
  ending: { paddingTop: SPACING.lg },
});

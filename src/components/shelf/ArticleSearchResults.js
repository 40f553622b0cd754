import { useNavigation } from '@react-navigation/native';
import { createExcerpt } from '@rehal/domain/shelf/search';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useArticleSearchQuery } from '../../data/shelf';
import { createStyleHook } from '../../theme';
import { AppText, EmptyState, QueryView } from '../kit';
import { ArticleCard } from './ArticleCard';
import { ArticleList } from './ArticleList';

function MatchedParagraph({ text, terms }) {
  const styles = useStyles();
  return createExcerpt(text, terms).map((word, index) => (
    <Text key={index} style={word.isMatch && styles.match}>{`${word.text} `}</Text>
  ));
}

function ResultCard({ article, match, terms }) {
  const navigation = useNavigation();
  return (
    <ArticleCard
      article={article}
      description={
        match ? <MatchedParagraph text={match.blockText} terms={terms} /> : article.summary
      }
      onPress={() =>
        navigation.navigate('Article', { articleId: article.id, blockIndex: match?.blockIndex })
      }
    />
  );
}

function ResultList({ terms, results }) {
  const { t } = useTranslation('shelf');
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <ArticleList
      key={terms.join()}
      data={results}
      keyExtractor={({ article }) => article.id}
      renderItem={({ item }) => <ResultCard {...item} terms={terms} />}
      ListHeaderComponent={
        <AppText aria-live="polite" variant="captionStrong" color="mutedText">
          {t('search.resultCount', { count: results.length })}
        </AppText>
      }
    />
  );
}

export function ArticleSearchResults({ terms }) {
  const query = useArticleSearchQuery(terms);
  return <QueryView query={query}>{(data) => <ResultList {...data} />}</QueryView>;
}

const useStyles = createStyleHook((colors) => ({
  match: { fontWeight: '700', color: colors.primary },
}));

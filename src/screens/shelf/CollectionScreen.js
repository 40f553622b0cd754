import { useNavigation } from '@react-navigation/native';
import { COLLECTION_IDS } from '@rehal/domain/shelf/articles';
import { useTranslation } from 'react-i18next';
import { Header, QueryView, Screen } from '../../components/kit';
import { ArticleCard } from '../../components/shelf/ArticleCard';
import { ArticleList } from '../../components/shelf/ArticleList';
import { CollectionSummary } from '../../components/shelf/CollectionSummary';
import { useArticlesQuery } from '../../data/shelf';
import { MissingContentScreen } from './MissingContentScreen';

function CollectionArticles({ collectionId, shelfArticles }) {
  const navigation = useNavigation();
  const articles = shelfArticles.filter((article) => article.collectionId === collectionId);
  return (
    <ArticleList
      data={articles}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<CollectionSummary collectionId={collectionId} articles={articles} />}
      renderItem={({ item }) => (
        <ArticleCard
          article={item}
          onPress={() => navigation.navigate('Article', { articleId: item.id })}
        />
      )}
    />
  );
}

export function CollectionScreen({ route }) {
  const { t } = useTranslation('shelf');
  const { collectionId } = route.params;
  const query = useArticlesQuery();
  if (!COLLECTION_IDS.includes(collectionId)) return <MissingContentScreen />;
  return (
    <Screen isScrollable={false} header={<Header title={t(`collections.${collectionId}.title`)} />}>
      <QueryView query={query}>
        {(articles) => <CollectionArticles collectionId={collectionId} shelfArticles={articles} />}
      </QueryView>
    </Screen>
  );
}

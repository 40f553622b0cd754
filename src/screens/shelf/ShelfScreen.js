import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, ListCard, ListRow, QueryView, Screen, TabHeader } from '../../components/kit';
import { CollectionGrid } from '../../components/shelf/CollectionGrid';
import { AuthorshipNotice, UntranslatedNotice } from '../../components/shelf/ShelfNotices';
import { SuggestionCard } from '../../components/shelf/SuggestionCard';
import { useArticlesQuery } from '../../data/shelf';

function ShelfContents({ articles }) {
  const navigation = useNavigation();
  const featuredArticles = articles.filter(({ isFeatured }) => isFeatured);
  return (
    <>
      <SuggestionCard articles={articles} />
      <CollectionGrid articles={articles} />
      {featuredArticles.map(({ id, title, summary }) => (
        <ListCard key={id}>
          <ListRow
            icon="sunny-outline"
            tone="accent"
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('Article', { articleId: id })}
          />
        </ListCard>
      ))}
      <UntranslatedNotice articles={articles} />
      <AuthorshipNotice />
    </>
  );
}

export function ShelfScreen({ navigation }) {
  const { t } = useTranslation('shelf');
  const query = useArticlesQuery();
  const header = (
    <TabHeader title={t('common:tabs.Shelf')}>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('ShelfSearch')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>{(articles) => <ShelfContents articles={articles} />}</QueryView>
    </Screen>
  );
}

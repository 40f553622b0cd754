import { QueryScreen } from '../../components/kit';
import { PageLayout } from '../../components/shelf/layouts/PageLayout';
import { StepsLayout } from '../../components/shelf/layouts/StepsLayout';
import { TopicsLayout } from '../../components/shelf/layouts/TopicsLayout';
import { useArticleQuery } from '../../data/shelf';
import { ArticleContext } from '../../hooks/shelf/useArticle';
import { usePositionTracker } from '../../hooks/shelf/useReadingPositions';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { MissingContentScreen } from './MissingContentScreen';

const LAYOUT_COMPONENTS = { page: PageLayout, steps: StepsLayout, topics: TopicsLayout };

function OpenArticle({ article, blockIndex }) {
  const tracker = usePositionTracker(article, blockIndex);
  const LayoutComponent = LAYOUT_COMPONENTS[article.layout];
  // A guide is followed with wet or folded hands, and a story is read aloud slowly.
  useKeepAwake();
  return (
    <ArticleContext value={article}>
      <LayoutComponent tracker={tracker} />
    </ArticleContext>
  );
}

/** The optional `blockIndex` parameter replaces the stored reading position. */
export function ArticleScreen({ route }) {
  const { articleId, blockIndex } = route.params;
  return (
    <QueryScreen query={useArticleQuery(articleId)}>
      {(article) =>
        article ? (
          <OpenArticle key={article.id} article={article} blockIndex={blockIndex} />
        ) : (
          <MissingContentScreen />
        )
      }
    </QueryScreen>
  );
}

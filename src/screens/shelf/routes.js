import { ArticleScreen } from './ArticleScreen';
import { CollectionScreen } from './CollectionScreen';
import { ShelfSearchScreen } from './ShelfSearchScreen';

export const SHELF_ROUTES = [
  { name: 'ShelfCollection', component: CollectionScreen, link: 'shelf/collections/:collectionId' },
  { name: 'ShelfSearch', component: ShelfSearchScreen, link: 'shelf/search' },
  {
    name: 'Article',
    component: ArticleScreen,
    link: { path: 'shelf/articles/:articleId', parse: { blockIndex: Number } },
  },
];
